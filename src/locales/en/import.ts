export default {
  quoted: '“{{text}}”',
  cellProblem: '{{cell}}: {{message}}',
  fields: {
    variant: 'Variant',
    refundedQuantity: 'Quantity refunded',
    discount: 'Discount',
    status: 'Status',
  },
  skipReasons: {
    duplicate: 'Already imported',
    alreadyRecorded: 'Already in your sales',
    exists: 'Already in your list',
    alreadyStocked: 'This shop already has records of the product',
    unmatched: 'No match in your lists',
    invalid: 'Could not be read',
    overLimit: 'Over the free plan’s limit',
    repeated: 'Listed twice in the file',
    cancelled: 'Cancelled receipts',
    noUnits: 'No units',
    noData: 'Nothing to import',
    totals: 'Totals',
    heading: 'Titles and headings',
  },
  notices: {
    shortenedName: 'Long names are shortened, and kept in full in the notes',
    negativeStock: 'Stock below zero is imported as 0',
    noCommission: 'Shops with no commission in the file get 0%',
    noCost: 'Products with no cost in the file get a cost of 0',
    defaultPrice: 'Rows with no amount use your price for this shop',
  },
  rowProblems: {
    emptyCell: 'This cell is empty',
    extraCells:
      'This row has more cells than the header. Text or a number with a comma in it needs quotes around it.',
    notAnAmount: 'This is not an amount, or it is written differently from the rest of its column',
    notAWholeNumber: 'This is not a whole number',
    notYesOrNo: 'Write Yes or No',
    unknownType: 'Write Restock, Sale, Return, Adjust, Loss or Refund',
    notASale: 'A sales report holds only sales and refunds',
    ambiguousPercent: 'Write the commission with a percent sign, like 30%',
    lostDigits: 'A spreadsheet has cut this number short. Format the column as text and type it again.',
    variablePrice: 'This product has no fixed price. Give it one in the file, or add it by hand.',
    conflictsWithEarlierRow: 'An earlier row has the same name or SKU, with other details',
    shopMissing: 'This row needs a shop',
    shopNotAllowed: 'An adjustment changes your own stock, so it has no shop',
    otherShop: 'This row belongs to another of your shops',
    oppositeSigns: 'One of the quantity and the amount is negative, and the other is not',
    amountWithoutUnits: 'This row has an amount but no units',
    refundWithoutSale: 'The shop would have refunded more of this product than it sold',
  },
  errors: {
    emptyFile: 'This file is empty.',
    unsupportedFile:
      'This file holds data that is not text or a workbook. Save it as CSV, TSV or XLSX and try again.',
    legacyWorkbook:
      'This workbook has a password, or is in the old XLS format. Save it as XLSX or CSV with no password.',
    unreadableWorkbook: 'This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV.',
    damagedText: 'Part of this file is damaged or in another encoding. Save it again as CSV UTF-8.',
    unknownEncoding: '“{{encoding}}” is not a known text encoding.',
    unbalancedQuote:
      'Row {{rowNumber}} has a quotation mark that is not closed, so the rest of the file cannot be read.',
    fileTooLarge: 'This file is larger than {{maxMegabytes}} MB. Split it into smaller files.',
    tooManyRows: 'This file has more than {{maxRows}} rows. Split it into smaller files.',
    tooManyWorkbookRows:
      'A sheet in this workbook has more than {{maxRows}} rows. Save it as CSV, which can hold more.',
    workbookTooLarge:
      'This workbook unpacks to more than {{maxMegabytes}} MB. Save the sheet you need as CSV.',
    invalidPeriod:
      '{{from}} to {{to}} is not a valid period. It must start by today, and end on or after its start.',
    payoutAtFullCommission:
      '{{shop}} takes 100% commission, so its sales cannot be worked out from a payout.',
    unansweredQuestions: 'Answer the questions under “To fix” first.',
    recordsChanged:
      'Your records changed after this preview was made, so nothing was imported. Check the new preview.',
  },
};
