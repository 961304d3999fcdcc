import fc from 'fast-check';

import { mergePurchaseStates } from './purchaseState';

const reportsArbitrary = fc
  .array(
    fc.record({
      periodStartMs: fc.integer({ min: 0, max: 2 }),
      expiresAtMs: fc.nat(),
      graceEndMs: fc.option(fc.nat()),
      isRevoked: fc.boolean(),
    }),
    { minLength: 1 },
  )
  .map((reports) =>
    reports.map(({ graceEndMs, ...report }, reportedAtMs) => ({
      ...report,
      productId: 'yonday_premium_monthly',
      reportedAtMs,
      grace: graceEndMs === null ? null : { endMs: graceEndMs, reportedAtMs },
    })),
  );

test('the merged state is the same for reports in any order, with any repeats', () => {
  const deliveriesArbitrary = reportsArbitrary.chain((reports) =>
    fc.tuple(
      fc.constant(reports),
      fc.shuffledSubarray([...reports, ...reports], { minLength: reports.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(deliveriesArbitrary, ([reports, shuffledReports]) => {
      expect(shuffledReports.reduce(mergePurchaseStates)).toEqual(
        reports.reduce(mergePurchaseStates),
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});
