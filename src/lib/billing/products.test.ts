import type { Product } from './billing';
import { computeAnnualSavingPercent } from './products';

const MONTHLY: Product = { planId: 'monthly', price: 5, displayPrice: '$5' };

function buildAnnual(price: number): Product {
  return { planId: 'annual', price, displayPrice: `$${price}` };
}

test('compares the annual price with twelve monthly payments', () => {
  expect(computeAnnualSavingPercent([MONTHLY, buildAnnual(45)])).toBe(25);
});

test('claims no saving if the annual plan costs as much', () => {
  expect(computeAnnualSavingPercent([MONTHLY, buildAnnual(60)])).toBeNull();
});

test('claims no saving without a monthly price', () => {
  expect(computeAnnualSavingPercent([buildAnnual(45)])).toBeNull();
});
