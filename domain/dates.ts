import moment from 'moment';
import { z } from 'zod';

/** A local calendar date, `YYYY-MM-DD`. It names no time zone, so travel never moves it. */
export type Day = string;
/** A local wall-clock time, `HH:mm`. */
export type Time = string;
/** Both ends are included. */
export type Period = { from: Day; to: Day };

export const daySchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';
export const MINUTE_MS = 60_000;

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');
const parse = (day: Day): moment.Moment => moment.utc(day, 'YYYY-MM-DD', true);
const write = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month + 1)}-${pad(date)}`;

export function dayOf(instant: Date): Day {
  return write(instant.getFullYear(), instant.getMonth(), instant.getDate());
}

export function timeOf(instant: Date): Time {
  return `${pad(instant.getHours())}:${pad(instant.getMinutes())}`;
}

/** Noon by default, which no clock change skips. */
export function instantOf(day: Day, time: Time = '12:00'): Date {
  return moment(`${day} ${time}`, 'YYYY-MM-DD HH:mm', true).toDate();
}

export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function shiftDay(
  day: Day,
  by: number,
  unit: 'day' | 'week' | 'month' | 'year' = 'day',
): Day {
  const shifted = parse(day).add(by, unit);
  return write(shifted.year(), shifted.month(), shifted.date());
}

export function dayCount({ from, to }: Period): number {
  return parse(to).diff(parse(from), 'day') + 1;
}

/** Completed years. */
export function ageOn(birthDate: Day, day: Day): number {
  return parse(day).diff(parse(birthDate), 'year');
}
