import { getCatalogCategories } from '../../src/catalog/categories';
import { getCatalogItems, getTemplateItems } from '../../src/catalog/templates';
import { getTranslator } from '../../src/i18n/i18n';

const t = getTranslator('en');

function getItemNames(templateIds) {
  return getTemplateItems(templateIds, t).map((item) => item.name);
}

function getQuantity(templateIds, name) {
  return getTemplateItems(templateIds, t).find((item) => item.name === name).quantity;
}

describe('getTemplateItems', () => {
  test('returns drafts in the language of the translator', () => {
    expect(getTemplateItems(['alwaysOnBoard'], getTranslator('de'))).toContainEqual({
      name: 'Teller',
      categoryName: 'Küche',
      categoryIcon: 'restaurant',
      quantity: 4,
      weightGrams: 200,
    });
  });

  test('returns no items when no template is selected', () => {
    expect(getTemplateItems([], t)).toEqual([]);
  });

  test('returns an item only for the templates that contain it', () => {
    expect(getItemNames(['winterCamping'])).toContain('Snow chains');
    expect(getItemNames(['summerHoliday'])).not.toContain('Snow chains');
  });

  test('combines templates without duplicates', () => {
    const templateIds = ['summerHoliday', 'winterCamping', 'withDog'];
    const expectedNames = new Set(templateIds.flatMap((id) => getItemNames([id])));

    expect(getItemNames(templateIds).sort()).toEqual([...expectedNames].sort());
  });

  test('uses the quantity of the selected template', () => {
    expect(getQuantity(['weekendAway'], 'T-shirts')).toBe(4);
    expect(getQuantity(['summerHoliday'], 'T-shirts')).toBe(12);
  });

  test('uses the largest quantity of combined templates, in either order', () => {
    expect(getQuantity(['weekendAway', 'winterCamping'], 'T-shirts')).toBe(8);
    expect(getQuantity(['winterCamping', 'weekendAway'], 'T-shirts')).toBe(8);
  });

  test('orders items by category, not by template', () => {
    const categoryNames = getCatalogCategories(t).map((category) => category.name);

    const categoryIndexes = getTemplateItems(['withDog', 'weekendAway'], t).map((item) =>
      categoryNames.indexOf(item.categoryName),
    );

    expect(categoryIndexes).toEqual([...categoryIndexes].sort((first, second) => first - second));
  });
});

describe('getCatalogItems', () => {
  test('returns drafts with the default quantity', () => {
    expect(getCatalogItems(t)).toContainEqual({
      name: 'Jumpers or fleeces',
      categoryName: 'Clothes',
      categoryIcon: 'shirt',
      quantity: 2,
      weightGrams: 450,
    });
  });
});
