export default {
  errors: {
    stockChanged: 'The stock of {{product}} changed during this visit. Check its count again.',
    invalidEntry: 'The figures for {{product}} no longer fit your stock. Check that row again.',
    emptyVisit: 'Count or refill at least one product first.',
    laterVisitExists: 'A later visit counted on from this one. Undo that visit first.',
  },
};
