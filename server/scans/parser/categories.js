const wordsIn = (list) =>
  new RegExp(`(?<![a-z])(?:${list.trim().split(/\s+/).join('|')})(?:e?s)?(?![a-z])`, 'i');

// The first match wins, so "Cough syrup" is medicine and "Dishwasher tablets" are not.
const CATEGORY_WORDS = Object.entries({
  Documents: wordsIn('passport licen[cs]e permit insurance policy warranty certificate'),
  Household: wordsIn(`
    battery batteries bleach cleaner deodorant detergent dishwasher foil laundry shampoo soap sponge
    sunscreen tissue toilet toothpaste towel washing wipe`),
  Medicine: wordsIn(`
    mg amoxicillin antacid antihistamine antiseptic aspirin bandage caplet capsule cough ibuprofen inhaler
    lozenge ointment paracetamol acetaminophen plaster tablet vitamin`),
  Food: wordsIn(`
    apple avocado bacon bagel banana bean beef beer [a-z]*berries biscuit bread broccoli butter cake carrot
    cereal cheddar cheese chicken chip chocolate coffee cookie cream crisp cucumber egg fish flour fruit
    grape ham honey hummus jam juice ketchup lemon lettuce loaf mayonnaise meat milk mince mozzarella
    mushroom nut oat oil onion orange pasta pea pear pepper pizza pork potato rice salad salmon sauce
    sausage soup spaghetti spinach steak sugar tea tofu tomato tuna turkey water wine yogh?urt`),
});

/** A guess from common English words; empty when none is known. */
export const categoryOf = (text) => CATEGORY_WORDS.find(([, words]) => words.test(text))?.[0] ?? '';
