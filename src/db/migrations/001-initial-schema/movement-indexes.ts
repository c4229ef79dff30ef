// Each index that has (date, id) serves keyed history pages. Its remaining columns cover a sum, so
// that the sum never reads the table.
export const MOVEMENT_INDEXES = `
CREATE INDEX movements_by_date ON movements
  (date, id, type, shop_id, product_id, quantity, unit_price, unit_cost, commission_basis_points);
CREATE INDEX movements_by_shop ON movements
  (shop_id, date, id, type, quantity, unit_price, commission_basis_points);
CREATE INDEX movements_by_product ON movements (product_id, date, id, type, quantity, shop_id);
CREATE INDEX movements_by_shop_and_product ON movements (shop_id, product_id, date, id, type, quantity);
CREATE INDEX movements_by_type ON movements (type, date);
CREATE INDEX movements_by_batch ON movements (batch_id);
CREATE INDEX movements_by_commission ON movements
  (shop_id, commission_basis_points, type, quantity, unit_price) WHERE unit_price IS NOT NULL;
`;
