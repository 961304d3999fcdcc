import { FUNCTIONS_REGION } from '../src/domain/functionsUrl';

/** The `demo-` prefix keeps the Firebase CLI away from any real project. */
export const EMULATOR_PROJECT_ID = 'demo-yonday';

export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface EmulatorAddress {
  host: string;
  ports: EmulatorPorts;
}

export const DEFAULT_EMULATOR_PORTS: EmulatorPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};

export function getEmulatorFunctionsUrl({ host, ports }: EmulatorAddress): string {
  return `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
