rules_version = '2';

// Clients never write. Cloud Functions write with the Admin SDK, to the documents of the uid in the
// verified ID token. Any access that is not listed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
