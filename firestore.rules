rules_version = '2';

// docs/data-model.md has the ownership table. Numeric limits mirror
// packages/core/src/documents/limits.ts, and tests/rules checks them against it.
// A path without a match is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Listeners use serverUpdatedAt as their cursor, so every write must set it.
    function hasServerTimestamp() {
      return request.resource.data.serverUpdatedAt == request.time;
    }

    // updatedAt is the phone's clock. It is not compared here, so a wrong clock locks nothing.
    function editsOnly(keys) {
      return getChangedKeys().hasOnly(keys.concat(['updatedAt', 'serverUpdatedAt']))
        && request.resource.data.updatedAt is timestamp
        && hasServerTimestamp();
    }

    // size() counts UTF-16 code units, but the forms count code points: an emoji is one character.
    function countCodePoints(text) {
      return text.replace('(?s).', 'x').size();
    }

    function isString(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && countCodePoints(value) <= maxLength;
    }

    function isNullableString(value, maxLength) {
      return value == null || isString(value, 0, maxLength);
    }

    function isNullableNumber(value, maximum) {
      return value == null || (value is number && value >= 0 && value <= maximum);
    }

    function isNullableTimestamp(value) {
      return value == null || value is timestamp;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    // timestamp.date raises an error, which denies the write, for a date that does not exist.
    function isLocalDate(value) {
      return value is string
        && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).month() == int(value[5:7]);
    }

    // Rules have no loops. The round trip rejects non-strings and elements that contain a comma.
    function isPhoneNumberList(value) {
      return value is list
        && value.size() <= 10
        && (value.join(',') + ',').matches('([+][1-9][0-9]{4,14},)+')
        && value.join(',').split(',') == value;
    }

    match /organizations/{orgId} {
      // Claims stay valid for an hour after a member is removed; the User document does not.
      function isMember() {
        return request.auth != null
          && request.auth.token.get('orgId', null) == orgId
          && exists(/databases/$(database)/documents/organizations/$(orgId)/users/$(request.auth.uid));
      }

      function isUser(userId) {
        return isMember() && request.auth.uid == userId;
      }

      function isSubscribedOwner(ownerId) {
        return isUser(ownerId)
          && get(/databases/$(database)/documents/organizations/$(orgId)).data.subscriptionActive == true;
      }

      function isNewDocument(documentId, keys) {
        let data = request.resource.data;
        let baseKeys = ['id', 'orgId', 'ownerId', 'deletedAt', 'createdAt', 'updatedAt', 'serverUpdatedAt'];
        return data.keys().toSet() == keys.concat(baseKeys).toSet()
          && isId(documentId)
          && data.id == documentId
          && data.orgId == orgId
          && data.deletedAt == null
          && data.createdAt is timestamp
          && data.updatedAt is timestamp
          && hasServerTimestamp();
      }

      allow get: if isMember();

      match /users/{userId} {
        allow get: if isUser(userId);
        allow update: if isUser(userId)
          && getChangedKeys().hasOnly(['deviceCallToken', 'notificationToken', 'platform', 'serverUpdatedAt'])
          && isNullableString(request.resource.data.deviceCallToken, 4096)
          && isNullableString(request.resource.data.notificationToken, 4096)
          && request.resource.data.platform in ['ios', 'android', null]
          && hasServerTimestamp();
      }

      match /contacts/{contactId} {
        function getContactFormKeys() {
          return ['kind', 'name', 'company', 'phones', 'email', 'notes', 'language', 'searchKey'];
        }

        function isValidContact(contact) {
          return contact.kind in ['candidate', 'client']
            && isString(contact.name, 1, 120)
            && isNullableString(contact.company, 120)
            && isPhoneNumberList(contact.phones)
            && isNullableString(contact.email, 254)
            && isString(contact.notes, 0, 5000)
            && contact.language in ['en', 'nl', null]
            && isString(contact.searchKey, 0, 5000)
            && isNullableTimestamp(contact.deletedAt);
        }

        allow read: if isMember();
        allow create: if isSubscribedOwner(request.resource.data.ownerId)
          && isNewDocument(contactId, getContactFormKeys().concat(['latestFacts']))
          && request.resource.data.latestFacts == null
          && isValidContact(request.resource.data);
        allow update: if isSubscribedOwner(resource.data.ownerId)
          && editsOnly(getContactFormKeys().concat(['deletedAt']))
          && isValidContact(request.resource.data);
      }

      match /calls/{callId} {
        function isValidReview(call) {
          return !getChangedKeys().hasAny(['needsAttention', 'reviewedAt'])
            || (call.needsAttention == false && call.reviewedAt is timestamp);
        }

        function areValidCorrections(corrections) {
          return corrections is map
            && corrections.keys().hasOnly(['availability', 'hoursPerWeek', 'travelTimeMin', 'text'])
            && isNullableString(corrections.get('availability', null), 200)
            && isNullableNumber(corrections.get('hoursPerWeek', null), 80)
            && isNullableNumber(corrections.get('travelTimeMin', null), 300)
            && isString(corrections.get('text', ''), 0, 2000);
        }

        allow read: if isMember();
        allow update: if isSubscribedOwner(resource.data.userId)
          && editsOnly(['needsAttention', 'reviewedAt', 'summaryCorrections'])
          && isValidReview(request.resource.data)
          && areValidCorrections(request.resource.data.summaryCorrections);
      }

      match /transcripts/{callId} {
        allow read: if isMember();
      }

      match /actionItems/{actionItemId} {
        // Unchanged text is not checked, so an extracted item of any length can be ticked.
        function isValidActionItem(item) {
          return (isString(item.text, 1, 500) || (resource != null && item.text == resource.data.text))
            && item.assignee in ['user', 'remote', 'both']
            && (item.dueDate == null || isLocalDate(item.dueDate))
            && item.done is bool
            && isNullableTimestamp(item.deletedAt);
        }

        function isUserCreated(item) {
          return item.source == 'user'
            && item.evidence == null
            && isId(item.callId)
            && (item.contactId == null || isId(item.contactId));
        }

        allow read: if isMember();
        allow create: if isSubscribedOwner(request.resource.data.ownerId)
          && isNewDocument(actionItemId, ['callId', 'contactId', 'text', 'assignee', 'dueDate', 'done', 'source', 'evidence'])
          && isUserCreated(request.resource.data)
          && isValidActionItem(request.resource.data);
        allow update: if isSubscribedOwner(resource.data.ownerId)
          && editsOnly(['text', 'assignee', 'dueDate', 'done', 'deletedAt'])
          && isValidActionItem(request.resource.data);
      }

      match /aiTasks/{taskId} {
        allow read: if isMember();
        allow update: if isSubscribedOwner(resource.data.createdBy)
          && editsOnly(['status', 'decision'])
          && resource.data.status in ['returned', 'failed']
          && request.resource.data.status == 'reviewed'
          && request.resource.data.decision in ['proceed', 'decline', 'callback'];
      }

      match /optOuts/{phoneNumber} {
        allow read: if isMember();
      }
    }
  }
}
