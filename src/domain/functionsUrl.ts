/** The default region of Cloud Functions, to which the functions are deployed. */
export const FUNCTIONS_REGION = 'us-central1';

export function getFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
