import type { IssueReport } from '../../../src/domain/issueReport';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/localTime';
import { hasPremium } from '../billing/entitlements';
import type { PublicCaller } from '../common/callable';
import { assertAccountActive } from '../common/deletedAccounts';
import type { FunctionDependencies } from '../common/dependencies';
import { enforceRateLimit } from '../common/rateLimit';

const RATE_LIMIT = { name: 'issueReports', maxCount: 10, windowMs: HOUR_MS };
/** The privacy policy states this period. A TTL policy on `expiresAt` enforces it. */
const RETENTION_MS = 360 * DAY_MS;

/** Idempotent: a repeated `id` changes nothing and does not count against the rate limit. */
export async function submitIssueReport(
  dependencies: FunctionDependencies,
  { id, ...report }: IssueReport,
  { uid, ipAddress }: PublicCaller,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const reference = firestore.collection('issueReports').doc(id);
  if ((await reference.get()).exists) return;

  await enforceRateLimit(dependencies, RATE_LIMIT, uid ?? ipAddress);
  const priority = uid !== null && (await hasPremium(dependencies, uid));
  const nowMs = clock.getNowMs();

  await firestore.runTransaction(async (transaction) => {
    if (uid !== null) await assertAccountActive(firestore, uid, transaction);
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      ...report,
      ownerId: uid,
      priority,
      status: 'open',
      createdAt: new Date(nowMs),
      expiresAt: new Date(nowMs + RETENTION_MS),
    });
  });
}
