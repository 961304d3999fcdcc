import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: { getNowMs(): number };
}

export function createDependencies(): FunctionDependencies {
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: { getNowMs: () => Date.now() },
  };
}
