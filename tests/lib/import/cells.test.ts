import { collectDateOrderEvidence, parseDateCell } from '@/lib/import/cells/dates';
import { parseNumberCell } from '@/lib/import/cells/numbers';
import { splitLineTotal } from '@/lib/import/planning/amounts';

describe('parseDateCell', () => {
  it.each([
    '2026-01-03',
    '2026/1/3',
    '2026.01.03',
    '20260103',
    '2026-01-03T23:30:00+07:00',
    '2026-01-03 9:05',
    '2026年1月3日',
    '2026/1/3 下午3:05',
    '2026年1月3日15:05',
    '2026年1月3日 星期六',
    '3/1/2569 15.05 น.',
    'วันเสาร์ที่ 3 มกราคม 2569 เวลา 15:05',
    '3/1/2026',
    '03-01-26',
    '03.01.2026 19:07',
    '3/1/69',
    '3/1/2569',
    '๓/๑/๒๕๖๙',
    '2569-01-03',
    '3 Jan 2026',
    '03-Jan-26',
    '3rd January 2026',
    'Jan 3, 2026',
    'Saturday, January 3, 2026',
    'Jan. 3 2026 at 4:05 pm',
    '3 ม.ค. 69',
    '3 มกราคม พ.ศ. 2569',
    '46025',
    46025.5,
  ])('reads %s as 3 January 2026', (cell) => {
    expect(parseDateCell(cell, 'dmy')).toBe('2026-01-03');
  });

  it.each([
    '31/04/2026',
    '29/02/2569',
    '2026-13-01',
    '3/1',
    'January 2026',
    'Jan 26',
    '2026',
    '3 Foo 2026',
    '1-31 Jan 2026',
  ])('rejects %s', (cell) => {
    expect(parseDateCell(cell, 'dmy')).toBeNull();
  });
});

describe('collectDateOrderEvidence', () => {
  it('needs no order when day and month are equal', () => {
    expect(collectDateOrderEvidence(['10/10/2561', '2026-01-03']).orders).toEqual([]);
  });

  it('considers that a two-digit year may come first', () => {
    expect(collectDateOrderEvidence(['26/01/05', '26/01/19']).orders).toEqual(['dmy', 'ymd']);
  });

  it('takes the part that varies least for the year', () => {
    expect(collectDateOrderEvidence(['05/01/26', '19/01/26']).orders).toEqual(['dmy']);
  });

  it('is not swayed by a cell that no order can read', () => {
    expect(collectDateOrderEvidence(['25/01/2026', '45/45/2026']).orders).toEqual(['dmy']);
  });
});

describe('parseNumberCell', () => {
  it.each([
    ['$7.00', 700],
    ['-$7.00', -700],
    ['$-7.00', -700],
    ['($7.00)', -700],
    ['$ (7.00)', -700],
    ['7.00-', -700],
    ['−7', -700],
    ['+7', 700],
    ['US$ 7', 700],
    ['7 THB', 700],
    ['1,250.-', 125000],
    ['๑๒.๕๐ บาท', 1250],
    ['１２元', 1200],
    ["1'250.00", 125000],
    ['$ -', 0],
    ['.5', 50],
    [1.25, 125],
  ])('reads the amount %s', (cell, value) => {
    expect(parseNumberCell(cell, 'amount', 2, '.')).toEqual({ ok: true, value });
  });

  it.each(['abc', '7 each', '5k', '10%', '1e3', '1,23', '7.00 8.00', '--7', '(-7)', '2 x 7', '#N/A', '$'])(
    'rejects the amount %s',
    (cell) => {
      expect(parseNumberCell(cell, 'amount', 2, '.').ok).toBe(false);
    },
  );

  it.each(['3', '3.0', '3 pcs', '3 ชิ้น', '3件', 'x3'])('reads the quantity %s', (cell) => {
    expect(parseNumberCell(cell, 'quantity', 0, '.')).toEqual({ ok: true, value: 3 });
  });

  it('does not read money as a quantity', () => {
    expect(parseNumberCell('$3.00', 'quantity', 0, '.').ok).toBe(false);
  });

  it('ignores the separator for a workbook’s number', () => {
    expect(parseNumberCell(1.25, 'amount', 2, ',')).toEqual({ ok: true, value: 125 });
  });
});

describe('splitLineTotal', () => {
  it('keeps a total that divides in one part', () => {
    expect(splitLineTotal(4800, 2)).toEqual([{ quantity: 2, unitPrice: 2400 }]);
  });
});
