import { onRequest } from 'firebase-functions/https';

import { issueReportSchema } from '../../../src/domain/issueReport';
import { createPublicCallable } from '../common/callable';
import type { FunctionDependencies } from '../common/dependencies';
import { serveLegalPage } from './legalPage';
import { submitIssueReport } from './submitIssueReport';

export function createSupportFunctions(dependencies: FunctionDependencies) {
  return {
    submitIssueReport: createPublicCallable(dependencies, issueReportSchema, (report, caller) =>
      submitIssueReport(dependencies, report, caller),
    ),
    legalPage: onRequest(serveLegalPage),
  };
}
