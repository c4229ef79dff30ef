// Each index that has (date, id) serves keyed history pages. Its remaining columns cover a sum, so
// that the sum never reads the table. The two partial indexes split sales and refunds from the rest.
export const MOVEMENT_INDEXES = `
CREATE INDEX movements_by_date ON movements (date, id, type, shop_id, product_id, quantity, unit_price);
CREATE INDEX movements_by_shop ON movements
  (shop_id, date, id, type, quantity, unit_price, commission_basis_points, unit_cost);
CREATE INDEX movements_by_product ON movements (product_id, date, id, type, quantity, shop_id, unit_price);
CREATE INDEX movements_by_shop_and_product ON movements
  (shop_id, product_id, date, id, type, quantity, unit_price, batch_id);
CREATE INDEX movements_by_type ON movements (type, date);
CREATE INDEX movements_by_batch ON movements (batch_id);
CREATE INDEX priced_movements_by_commission ON movements
  (shop_id, commission_basis_points, type, quantity, unit_price, batch_id) WHERE unit_price IS NOT NULL;
CREATE INDEX unpriced_movements_by_product ON movements
  (product_id, type, quantity, unit_price) WHERE unit_price IS NULL;
`;
