// A believable household. `days` counts from today; `kept` is how long ago the item was added or renewed.

const placed = (category, location, rows) =>
  rows.map(([name, days, kept, quantity = 1, unit = '', more]) => ({
    name,
    days,
    kept,
    quantity,
    unit,
    category,
    location,
    ...more,
  }));

const renewing = (renewalPeriod, more) => ({ kind: 'renewal', renewalPeriod, ...more });
const EARLY = { reminderOffsets: [180, 90, 30, 7], priority: 'high' };
const A_MONTH_AHEAD = { reminderOffsets: [30, 7] };

export const FLAT = [
  ...placed('Food', 'Fridge', [
    ['Whole milk', 2, 5, 2, 'l'],
    ['Greek yoghurt', 5, 8, 500, 'g'],
    ['Baby spinach', -1, 5, 200, 'g'],
    ['Chicken thighs', 1, 2, 600, 'g', { priority: 'high', notes: 'Cook or freeze by the date.' }],
    ['Salmon fillets', 0, 2, 2, 'pcs', { priority: 'high' }],
    ['Eggs', 16, 6, 10, 'pcs'],
    ['Butter', 41, 12, 250, 'g'],
    ['Mature cheddar', 27, 9, 350, 'g'],
    ['Crème fraîche', 6, 7, 200, 'ml'],
    ['Hummus', -3, 9, 1, '', { priority: 'low' }],
    ['Orange juice', 9, 3, 1, 'l'],
    ['Strawberries', 3, 1, 400, 'g'],
    ['Firm tofu', 19, 4, 400, 'g'],
    ['Green pesto', 12, 16, 1, '', { notes: 'Opened. Top up with oil after use.' }],
    ['Carrots', 14, 4, 1, 'kg'],
    ['Parmesan', 68, 14, 200, 'g'],
    ['Dijon mustard', 210, 95],
    ['Mayonnaise', 64, 26],
  ]),
  ...placed('Food', 'Freezer', [
    ['Garden peas', 260, 40, 1, 'kg'],
    ['Minced beef', 52, 38, 500, 'g'],
    ['Lentil soup', 34, 56, 3, 'pcs', { notes: 'Home-made, one portion in each tub.' }],
    ['Vanilla ice cream', 150, 20, 900, 'ml'],
    ['Puff pastry', 110, 60],
    ['King prawns', 75, 15, 300, 'g'],
  ]),
  ...placed('Food', 'Pantry', [
    ['Sourdough loaf', 4, 1],
    ['Basmati rice', 480, 70, 2, 'kg'],
    ['Spaghetti', 600, 30, 1.5, 'kg'],
    ['Chopped tomatoes', 540, 45, 4, 'pcs'],
    ['Chickpeas', 700, 45, 3, 'pcs'],
    ['Olive oil', 320, 80, 750, 'ml'],
    ['Plain flour', 95, 150, 1, 'kg'],
    ['Dried yeast', 22, 300, 5, 'pcs', { priority: 'low' }],
    ['Rolled oats', 180, 25, 1, 'kg'],
    ['Peanut butter', 140, 35],
    ['Honey', 720, 110, 340, 'g'],
    ['Red lentils', 390, 60, 500, 'g'],
    ['Tortillas', 8, 12, 6, 'pcs'],
    ['Coffee beans', 58, 10, 500, 'g'],
  ]),
  ...placed('Medicine', 'Bathroom', [
    ['Paracetamol', 410, 200, 24, 'pcs', A_MONTH_AHEAD],
    ['Ibuprofen', 88, 600, 12, 'pcs', A_MONTH_AHEAD],
    ['Antihistamine', 230, 260, 30, 'pcs', A_MONTH_AHEAD],
    ['Eye drops', 7, 21, 10, 'ml', { notes: 'Keeps four weeks once opened.' }],
    ['Cough syrup', -12, 350, 150, 'ml', { notes: 'Take back to the pharmacy.' }],
    ['Inhaler', 45, 320, 1, '', { ...A_MONTH_AHEAD, priority: 'high' }],
    ['Vitamin D', 300, 60, 90, 'pcs'],
  ]),
  ...placed('Household', 'Bathroom', [
    ['Sun cream', 165, 200, 200, 'ml'],
    ['Contact lens solution', 38, 52, 360, 'ml'],
    ['Toothbrush heads', 24, 66, 2, 'pcs', renewing('quarterly', { priority: 'low' })],
  ]),
  ...placed('Household', 'Kitchen', [
    ['Water filter', 6, 24, 1, '', renewing('monthly')],
    ['Fire blanket', 1150, 1400],
  ]),
  ...placed('Household', 'Hallway', [['Smoke alarm battery', 71, 294, 2, 'pcs', renewing('yearly')]]),
  ...placed('Documents', 'Desk', [
    ['Passport', 205, 3447, 1, '', { ...EARLY, notes: 'Many countries want six months left on arrival.' }],
    ['Driving licence', 1320, 2332, 1, '', EARLY],
    ['Health insurance card', 640, 1186, 1, '', EARLY],
    ['Laptop warranty', 118, 612, 1, '', A_MONTH_AHEAD],
    ['Home insurance', 33, 332, 1, '', renewing('yearly', { ...A_MONTH_AHEAD, priority: 'high' })],
    ['Car insurance', 146, 219, 1, '', renewing('yearly', { ...A_MONTH_AHEAD, priority: 'high' })],
    ['Parking permit', -2, 367, 1, '', renewing('yearly')],
  ]),
  ...placed('Subscriptions', '', [
    ['Music streaming', 11, 19, 1, '', renewing('monthly', { priority: 'low' })],
    ['Gym membership', 18, 12, 1, '', renewing('monthly')],
    ['Travel pass', 3, 27, 1, '', renewing('monthly')],
    ['Cloud storage', 250, 115, 1, '', renewing('yearly')],
    ['Newspaper', 49, 42, 1, '', renewing('quarterly', { notes: 'Cancel before the trial price ends.' })],
  ]),
];

export const CABIN = [
  ...placed('Food', 'Pantry', [
    ['Baked beans', 430, 120, 6, 'pcs'],
    ['Long-life milk', 29, 120, 4, 'l'],
    ['Crispbread', 84, 120, 2],
    ['Instant coffee', 365, 200, 200, 'g'],
    ['Tinned peaches', 520, 200, 2, 'pcs'],
    ['Pancake mix', -20, 240],
    ['Tea bags', 275, 200, 80, 'pcs'],
    ['Marshmallows', 44, 120],
    ['Drinking water', 190, 120, 12, 'l'],
  ]),
  ...placed('Medicine', 'First-aid box', [
    ['Sterile dressings', 760, 400, 6, 'pcs'],
    ['Antiseptic cream', 56, 670, 30, 'g'],
    ['Insect repellent', 310, 200, 100, 'ml'],
  ]),
  ...placed('Household', 'Shed', [
    ['Fire extinguisher service', 102, 263, 1, '', renewing('yearly', { priority: 'high' })],
    ['Chimney sweep', 240, 125, 1, '', renewing('yearly', A_MONTH_AHEAD)],
    ['Torch batteries', 1400, 420, 8, 'pcs'],
    ['Gas hose', 880, 945],
  ]),
  ...placed('Documents', '', [['Fishing permit', 85, 280, 1, '', renewing('yearly')]]),
];

/** What left the flat's fridge lately: [name, state, days ago]. The last days make a streak. */
export const HISTORY = [
  ['Mushrooms', 'used', 1],
  ['Mozzarella', 'used', 2],
  ['Sliced ham', 'used', 3],
  ['Blueberries', 'used', 4],
  ['Rocket', 'wasted', 6],
  ['Cottage cheese', 'used', 8],
  ['Fresh pasta', 'used', 11],
  ['Sausages', 'used', 13],
  ['Double cream', 'wasted', 17],
  ['Feta', 'used', 19],
  ['Asparagus', 'used', 23],
  ['Smoked mackerel', 'used', 27],
  ['Coriander', 'wasted', 33],
  ['Halloumi', 'used', 36],
  ['Raspberries', 'wasted', 44],
  ['Ricotta', 'used', 47],
];
