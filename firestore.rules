rules_version = '2';

// Whatever is not allowed here is denied. Ownership, membership, friendship,
// capacity and focus time are written only by the Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      allow get: if isCaller(userId);

      match /focusRecords/{sessionId} {
        allow read: if isCaller(userId);
        allow update: if isActiveCaller(userId)
          && changesOnly(['goalDone'])
          && request.resource.data.goalDone is bool;
      }

      match /alerts/{alertId} {
        allow read: if isCaller(userId);
        allow delete: if isActiveCaller(userId);
      }
    }

    match /friendships/{friendshipId} {
      allow read: if isCallerIn(resource.data.visibleToIds);
    }

    match /spaces/{spaceId} {
      allow read: if isCallerIn(resource.data.memberIds);

      match /access/{userId} {
        allow read: if isCaller(getSpace(spaceId).ownerId);
      }

      // A presence row exists only while its user has a profile and access. An
      // update that carries a superseded `entryId` changes it and is denied.
      match /presence/{userId} {
        allow read: if isCallerIn(getSpace(spaceId).memberIds);
        allow update: if isCaller(userId)
          && changesOnly(['muted', 'goal', 'goalDone'])
          && request.resource.data.muted is bool
          && request.resource.data.goalDone is bool
          && isGoal(request.resource.data.goal);
      }

      match /signals/{signalId} {
        allow read: if isCaller(resource.data.addresseeId);
        allow create: if isCaller(request.resource.data.senderId)
          && isSignal(spaceId, request.resource.data);
        allow delete: if isSignedIn()
          && (resource == null || isCaller(resource.data.addresseeId));
      }
    }

    match /focusSessions/{sessionId} {
      allow read: if isCallerIn(getSpace(resource.data.spaceId).memberIds);
    }

    match /notifyPrefs/{userId} {
      allow get: if isCaller(userId);
      allow update: if isActiveCaller(userId)
        && changesOnly(['enabled', 'mutedFriendIds', 'quietStart', 'quietEnd', 'timeZone', 'language'])
        && isAlertSettings(request.resource.data);
    }

    match /deviceTokens/{token} {
      allow read: if isCaller(resource.data.userId);
      allow create, update: if isActiveCaller(request.resource.data.userId)
        && (resource == null || isCaller(resource.data.userId))
        && isDeviceToken(token, request.resource.data);
      allow delete: if isSignedIn()
        && (resource == null || isCaller(resource.data.userId));
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isCallerIn(userIds) {
      return isSignedIn() && request.auth.uid in userIds;
    }

    // An ID token outlives its account; `get` fails when the profile is gone.
    function isActiveCaller(userId) {
      return isCaller(userId)
        && !('isDeleting' in get(/databases/$(database)/documents/users/$(userId)).data);
    }

    function getSpace(spaceId) {
      return get(/databases/$(database)/documents/spaces/$(spaceId)).data;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Rules cannot segment graphemes. This counts the characters of which a
    // grapheme holds at most one (Latin, Greek, Cyrillic, kana, Han, Hangul
    // syllables, and emoji that follow no joiner), which is a lower bound.
    function isGoal(goal) {
      return goal is string
        && goal.size() <= 60 * 16
        && goal.matches('[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]*')
        && goal
          .replace('\\x{200D}.', '')
          .replace('[^ -\\x{2FF}\\x{370}-\\x{482}\\x{3041}-\\x{3096}\\x{30A1}-\\x{30FF}\\x{4E00}-\\x{9FFF}\\x{AC00}-\\x{D7A3}\\x{1F300}-\\x{1F3FA}\\x{1F400}-\\x{1FAFF}]', '')
          .matches('.{0,60}');
    }

    function isCurrentEntry(spaceId, userId, entryId) {
      return get(/databases/$(database)/documents/spaces/$(spaceId)/presence/$(userId)).data.entryId == entryId;
    }

    function isSignal(spaceId, signal) {
      return signal.keys().hasOnly(['senderId', 'senderEntryId', 'addresseeId', 'addresseeEntryId', 'payload', 'expiresAt'])
        && signal.addresseeId != signal.senderId
        && signal.payload is string
        && signal.payload.size() <= 16000
        && signal.expiresAt is timestamp
        && signal.expiresAt <= request.time + duration.value(1, 'h')
        && isCurrentEntry(spaceId, signal.senderId, signal.senderEntryId)
        && isCurrentEntry(spaceId, signal.addresseeId, signal.addresseeEntryId);
    }

    function isClockTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isQuietRange(start, end) {
      return (start == null && end == null)
        || (isClockTime(start) && isClockTime(end) && start != end);
    }

    function isAlertSettings(settings) {
      return settings.enabled is bool
        && settings.language in ['en', 'ja']
        && settings.timeZone is string
        && settings.timeZone.matches('[A-Za-z0-9_/:+-]{1,64}')
        && isQuietRange(settings.quietStart, settings.quietEnd)
        && settings.mutedFriendIds is list
        && settings.mutedFriendIds.size() <= 2000
        // A document at Firestore's size limit would fail the server's alert transaction.
        && settings.mutedFriendIds.join('').size() <= 2000 * 128
        && settings.mutedFriendIds.join(',').matches('[A-Za-z0-9_,-]*');
    }

    function isDeviceToken(token, deviceToken) {
      return deviceToken.keys().hasOnly(['userId', 'token', 'platform', 'updatedAt'])
        && deviceToken.token == token
        && deviceToken.platform in ['ios', 'android']
        && deviceToken.updatedAt == request.time;
    }
  }
}
