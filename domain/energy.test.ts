import { energyRequirement, isAdultEstimate, targetsOf } from '@/domain/energy';
import { profileForm } from '@/domain/profile';
import { ADULT } from '@/test/helpers/report';

const TODAY = '2027-03-10';
const woman = { ...ADULT, birthDate: '1991-03-11' };

test('the requirement uses completed years and rounds to 10 kcal', () => {
  expect(energyRequirement(woman, TODAY)).toBe(2010);
  expect(energyRequirement(woman, '2027-03-11')).toBe(2000);
  expect(energyRequirement({ ...woman, sex: 'male', activity: 'sedentary' }, TODAY)).toBe(1750);
});

test('the rings take 50, 15 and 30 % of it', () => {
  expect(targetsOf(woman, TODAY)).toEqual({ kcal: 2010, carbs: 251.25, protein: 75.375, fat: 67 });
});

test('a requirement of zero or less sets no target', () => {
  expect(targetsOf({ ...woman, heightCm: 50, weightKg: 2 }, TODAY)).toEqual({
    kcal: null,
    carbs: null,
    protein: null,
    fat: null,
  });
});

test('the care team’s targets come first', () => {
  expect(targetsOf({ ...woman, kcalTarget: 1200, carbsTarget: 130 }, TODAY)).toEqual({
    kcal: 1200,
    carbs: 130,
    protein: 45,
    fat: 40,
  });
});

test('it is an adult estimate under 19 and in pregnancy', () => {
  expect(isAdultEstimate({ ...woman, birthDate: '2008-03-11' }, TODAY)).toBe(true);
  expect(isAdultEstimate({ ...woman, birthDate: '2008-03-10' }, TODAY)).toBe(false);
  expect(isAdultEstimate({ ...woman, diabetesType: 'gestational' }, TODAY)).toBe(true);
});

test.each([
  [{ birthDate: '2026-03-11' }, 'tooYoung'],
  [{ birthDate: '2030-01-01' }, 'tooYoung'],
  [{ birthDate: null }, 'choose'],
  [{ heightCm: '49' }, 'between'],
  [{ weightKg: '351' }, 'between'],
  [{ birthDate: '2026-03-10' }, undefined],
])('a profile with %j has the problem %s', (changes, message) => {
  const typed = {
    ...woman,
    name: '',
    heightCm: '165',
    weightKg: '60',
    kcalTarget: '',
    carbsTarget: '',
    ...changes,
  };
  expect(profileForm(TODAY).safeParse(typed).error?.issues[0].message).toBe(message);
});
