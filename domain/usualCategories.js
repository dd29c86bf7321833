export const USUAL_CATEGORIES = [
  'Fuel',
  'Berthing',
  'Port and agency fees',
  'Crew provisions',
  'Guest provisions',
  'Crew wages',
  'Crew travel and training',
  'Deck',
  'Engineering',
  'Interior',
  'Refit and repairs',
  'Safety and surveys',
  'Communications',
  'Insurance',
  'Management',
  'Other',
].map((name) => ({ id: name.toLowerCase().replace(/ /g, '-'), name, archived: false }));

/** Whether the fleet began with a category, rather than made it. */
export const isUsualCategory = (categoryId) => USUAL_CATEGORIES.some(({ id }) => id === categoryId);

export const USUAL_DEPARTMENTS = ['Deck', 'Engineering', 'Interior', 'Galley', 'Crew', 'Administration'];
