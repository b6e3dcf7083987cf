// Words only: nothing here names a food of the archive or decides between foods.

/** Names for one thing. Each finds the others. */
export const SAME = `
aubergine, eggplant, brinjal
courgette, zucchini
rocket, arugula
coriander leaves, cilantro
beetroot, beet
swede, rutabaga
sweetcorn, corn
spring onion, scallion, green onion
mangetout, mange tout, snowpeas
chickpea, garbanzo
broad bean, fava bean
butter bean, lima bean
haricot bean, navy bean
blackeye bean, blackeyed pea
adzuki, aduki
pak choi, bok choy
mooli, daikon
cos, romaine
papaya, pawpaw
persimmon, sharon fruit
cantaloupe, canteloupe
sultana, golden raisin
linseed, flaxseed
rapeseed, canola
soy, soya
prawn, shrimp
squid, calamari
mince, minced, ground
fish finger, fish stick
black pudding, blood sausage
frankfurter, hot dog
pork scratchings, pork rinds
wholemeal, whole wheat
wholegrain, whole grain
cornflour, cornstarch
self raising, self rising
icing sugar, powdered sugar
icing, frosting
bicarbonate soda, baking soda
porridge, oatmeal
skimmed, skim, nonfat, fat free
lowfat, low fat
double cream, heavy cream
single cream, light cream
yogurt, yoghurt
hummus, houmous
pita, pitta
chapati, chappatti, roti
poppadom, papadum, papad
dal, dahl, dhal, daal
bhaji, bhajia
pilau, pilaf
tabbouleh, tabouleh
filo, phyllo
lasagna, lasagne
omelet, omelette
doughnut, donut
chili, chilli
licorice, liquorice
whisky, whiskey
gelatin, gelatine
tartar, tartare
kebab, kabob
fiber, fibre
flavor, flavour
flavored, flavoured
savory, savoury
barbecue, bbq
candy floss, cotton candy
ice lolly, popsicle
`;

/** Everyday words on the left, and the tables' words for them on the right. */
export const ALSO = `
crisps: potato chips
chips: french fries
oven chips: french fries frozen baked
biscuit: cookie
sweets: candy
lolly: lollipop, popsicle
jacket potato: baked potato
mash: mashed potato, mashed
roasties: roasted potato
spud: potato
tater: potato
roast: roasted
toast: bread toasted
toastie: grilled sandwich
butty: sandwich
sarnie: sandwich
bap: roll
bread roll: roll
bun: roll
burger: hamburger
beefburger: hamburger, beef burger
banger: sausage
eggy bread: french toast
granary: malted wheat
wrap: wrap sandwich, tortilla
wholegrain: whole wheat
whole grain: whole wheat
tortilla wrap: flour tortilla
plain flour: all purpose flour
caster sugar: granulated sugar
treacle: molasses
fairy cake: cupcake
pain chocolat: chocolate croissant
jello: gelatin dessert
jell o: gelatin dessert
semi skimmed: reduced fat
half fat: reduced fat
zero sugar: diet
sugar free: diet
full fat: whole
full cream: whole
lite: light
tinned: canned
tin: canned
fresh: raw
boiled: cooked
steamed: cooked
hard boiled: boiled
soft boiled: boiled
natural: plain
rolled oats: oats
porridge oats: oats
overnight oats: oatmeal
steel cut oats: oatmeal, oats
veg: vegetable
veggie: vegetable, vegetarian
vegetarian: meatless
bell pepper: sweet pepper
capsicum: sweet pepper
string bean: green bean
french bean: green bean
garden pea: green pea
petit pois: green pea
garbanzo bean: chickpea
chana: chickpea
zucchini: green summer squash
courgette: green summer squash
baby potato: new potato
passata: tomato puree
tofu: soybean curd
cashew nut: cashew
milkshake: shake
powdered milk: dry milk
milk powder: dry milk
table sugar: granulated sugar
dextrose: glucose
skyr: nonfat greek yogurt
frittata: omelet
chicken parmesan: chicken parmigiana
loaf: bread
teacake: currant bun
coriander: cilantro
satsuma: tangerine
mandarin: tangerine
gherkin: pickle
slaw: coleslaw
guac: guacamole
mayo: mayonnaise
catsup: ketchup
mac: macaroni
spag bol: spaghetti bolognese
spaghetti: pasta
macaroni: pasta
penne: pasta
fusilli: pasta
rigatoni: pasta
farfalle: pasta
linguine: pasta
fettuccine: pasta
tagliatelle: pasta
orzo: pasta
udon: noodles
udon noodles: noodles
instant noodles: ramen noodles
pot noodle: pot savouries made up
alfredo: cream sauce
margherita: cheese tomato
stir fry: stir fried
dim sum: dumpling steamed
shawarma: doner kebab
gyoza: pot sticker
pb: peanut butter
pbj: peanut butter jelly sandwich
pb j: peanut butter jelly sandwich
blt: bacon lettuce tomato
oj: orange juice
coke: cola
soda: soft drink
pop: soft drink
fizzy drink: soft drink
fizzy: carbonated
sparkling water: carbonated water
soda water: carbonated water
cuppa: tea
decaf: decaffeinated
americano: brewed coffee
black coffee: brewed coffee
flat white: latte
cafe: coffee
caffe: coffee
matcha: green tea
slushie: slush
newton: bar
philly cheesesteak: cheese steak sandwich
philadelphia: cream cheese
lager: beer
ale: beer
prosecco: sparkling wine
cava: sparkling wine
marmite: yeast extract
weetabix: wheat biscuits cereal
coco pops: cocoa krispies
frosties: frosted flakes
ribena: blackcurrant squash
cordial: squash drink
orange squash: squash drink
stout: beer
guinness: beer
ipa: beer
victoria sponge: jam sponge cake
custard cream: cream sandwich biscuit
bourbon biscuit: cream sandwich biscuit
hobnob: oat biscuit
rich tea: semi sweet biscuit
jelly babies: gummy candy
wine gums: fruit gums
haribo: gummy candy
chocolate bar: chocolate candy
candy bar: chocolate candy
ready salted: salted
salt vinegar: other flavored
cheese onion: cheese flavored
white coffee: milk coffee
`;

/** The tables often say "fruit" where people name one: blueberry pancakes. */
export const FRUITS: ReadonlySet<string> = new Set(
  `apple apricot banana berry blackberry blackcurrant blueberry cherry cranberry lemon mango orange
  peach pear pineapple plum raspberry strawberry`.split(/\s+/),
);

/** Words with more than one everyday meaning. Typed alone, they show each meaning at the top. */
export const MEANINGS = `
chips: potato chips, french fries
biscuit: biscuit, cookie
jelly: jelly, gelatin dessert
squash: winter squash, summer squash, fruit squash drink
cider: apple cider, hard cider
wrap: flour tortilla, sandwich wrap
`;

/**
 * Words that people type, the tables mostly leave out, and the carbohydrate hardly depends on. No
 * other word is ever dropped: "sugar free mints" must not find mints.
 */
export const OPTIONAL: ReadonlySet<string> = new Set(
  `small medium large half one two three slice slices sliced chopped diced grated piece pieces cup
  glass bowl mug pint can bottle bag box pouch packet portion serving scoop handful spoon teaspoon tablespoon
  tsp tbsp percent plain regular normal homemade organic ripe seedless boneless skinless takeaway
  takeout birthday tesco asda aldi lidl sainsburys waitrose morrisons walmart costco starbucks
  greggs heinz kelloggs quaker walkers lays cadbury cadburys mcvities warburtons hovis`.split(
    /\s+/,
  ),
);
