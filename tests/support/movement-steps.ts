import { chooseOption, tap, typeInto } from './interactions';

export const SALE_FORM = '/movements/new?type=sale';

/** Adds one line to the open Movement form. */
export async function addLine(productName, quantity) {
  await tap('Add products');
  await tap(productName);
  await tap('Add 1 product');
  await typeInto(`Quantity of ${productName}`, quantity);
}

export async function openFormWithLine(app, url, quantity) {
  await app.launch(url);
  await addLine('Fig candle', quantity);
}

/** Records one line of Fig candle at the form's default shop, starting from Home. */
export async function recordMovement(typeLabel, quantity, saveLabel) {
  await tap('Record');
  await chooseOption('Type', typeLabel);
  await addLine('Fig candle', quantity);
  await tap(saveLabel);
}
