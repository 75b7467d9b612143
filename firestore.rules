rules_version = '2';

// Whatever no rule allows is denied. The functions use the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // functions/account/claims/claimMarks.js repeats this check.
    function isTokenAfterClaim(token, mark) {
      return token.get('email_verified', false)
        && token.email == mark.get('email', token.email)
        && (!('claimedAt' in mark)
          || token.auth_time >= math.floor(mark.claimedAt.toMillis() / 1000.0));
    }

    // An ID token stays valid for up to an hour after its account is deleted, or is claimed by the
    // real owner of an address that the token's holder never proved.
    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid))
        && isCurrentHolder(/databases/$(database)/documents/claimedAccounts/$(request.auth.uid));
    }

    function isCurrentHolder(markPath) {
      return !exists(markPath) || isTokenAfterClaim(request.auth.token, get(markPath).data);
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid && isSignedIn();
    }

    // For documents that carry userId. An update needs both of the next two.
    function ownsStored() {
      return isUser(resource.data.userId);
    }

    function ownsIncoming() {
      return isUser(request.resource.data.userId);
    }

    // A missing document passes, so that a delete can be repeated after a lost acknowledgement.
    function ownsStoredOrMissing() {
      return resource == null ? isSignedIn() : ownsStored();
    }

    function hasExactFields(data, names) {
      return data.keys().hasAll(names) && data.keys().hasOnly(names);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isNumberOrNull(value) {
      return value == null || value is number;
    }

    function isId(value) {
      return isText(value, 160) && value.matches('[A-Za-z0-9][A-Za-z0-9_.-]*');
    }

    function isIdOrNull(value) {
      return value == null || isId(value);
    }

    function isHillId(value) {
      return value is string && value.matches('[1-9][0-9]{0,5}');
    }

    // A day, a month, a year or null.
    function isPartialDate(value) {
      return value == null || (value is string && value.matches('[0-9]{4}(-[0-9]{2}){0,2}'));
    }

    // A synced record is never deleted: it becomes a tombstone, which has only the metadata.
    function isTombstone() {
      return request.resource.data.deletedAt != null;
    }

    // The owner writes the next revision, with no fields beyond fieldNames and the metadata.
    function isSyncedWrite(uid, id, fieldNames) {
      let data = request.resource.data;
      let metadataNames = ['updatedAt', 'deletedAt', 'revision', 'editIds', 'syncedAt'];
      return isUser(uid)
        && isId(id)
        && data.keys().hasOnly(isTombstone() ? metadataNames : metadataNames.concat(fieldNames))
        && data.updatedAt is number
        && isNumberOrNull(data.deletedAt)
        && isList(data.editIds, 8)
        && data.syncedAt == request.time
        && data.revision is int
        && (resource == null ? data.revision >= 1 : data.revision == resource.data.revision + 1);
    }

    // Rules cannot count documents. The grantRecordSlot function does, and names the one record
    // that may be added next.
    function isWithinFreeLimit(uid, collectionName, id) {
      return isTombstone()
        || (resource != null && resource.data.deletedAt == null)
        || get(/databases/$(database)/documents/users/$(uid)/slotGrants/$(collectionName)).data
          == { 'recordId': id, 'revision': request.resource.data.revision };
    }

    // Every commit of records also writes this head. Its time must grow, so commits become visible
    // in the order of their server times and a reader's cursor cannot pass one that is in flight.
    match /users/{uid} {
      function isValidHead(data) {
        return hasExactFields(data, ['syncedAt', 'collectionTimes'])
          && data.syncedAt == request.time
          && (resource == null || data.syncedAt > resource.data.syncedAt)
          && data.collectionTimes is map
          && data.collectionTimes.size() <= 50;
      }
      allow get: if isUser(uid);
      allow create, update: if isUser(uid) && isValidHead(request.resource.data);
    }

    match /users/{uid}/preferences/{id} {
      function isValidPreference(value) {
        return isNumberOrNull(value)
          || value is bool
          || isText(value, 2000)
          || isList(value, 5000)
          || (value is map && value.size() <= 500);
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['value'])
        && (isTombstone() || isValidPreference(request.resource.data.value));
    }

    match /users/{uid}/ascents/{id} {
      function isValidAscent(data) {
        return isHillId(data.hillId)
          && isIdOrNull(data.walkId)
          && isPartialDate(data.date)
          && data.source in ['gps', 'manual', 'import', 'watch']
          && isNumberOrNull(data.reachedAt)
          && data.sequence is number
          && isText(data.notes, 10000)
          && isList(data.importIds, 1000);
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id,
          ['hillId', 'walkId', 'date', 'source', 'reachedAt', 'sequence', 'notes', 'importIds'])
        && (isTombstone() || isValidAscent(request.resource.data));
    }

    // Whether a badge is unlocked is read from the entitlement, so no field here grants anything.
    match /users/{uid}/badges/{id} {
      function isValidBadge(data) {
        return data.kind in ['milestone', 'distance', 'elevation', 'streak', 'completion', 'hidden']
          && isIdOrNull(data.listId)
          && data.threshold is number
          && isPartialDate(data.earnedOn)
          && data.earnedAt is number
          && (data.hillId == null || isHillId(data.hillId))
          && isIdOrNull(data.walkId);
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id,
          ['kind', 'listId', 'threshold', 'earnedOn', 'earnedAt', 'hillId', 'walkId'])
        && (isTombstone() || isValidBadge(request.resource.data));
    }

    match /users/{uid}/logImports/{id} {
      function isValidLogImport(data) {
        return isText(data.name, 200) && data.importedAt is number && data.ascentCount is number;
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['name', 'importedAt', 'ascentCount'])
        && (isTombstone() || isValidLogImport(request.resource.data));
    }

    // A track or photo of up to 128 chunks of 256 KiB. The count of stored chunks cannot skip one.
    match /users/{uid}/blobs/{id} {
      function isValidManifest(data) {
        let unownedSince = data.get('unownedSince', null);
        return data.keys().hasOnly(['recordKey', 'chunkCount', 'storedChunkCount', 'unownedSince'])
          && (unownedSince == null || unownedSince == request.time)
          && isText(data.recordKey, 220)
          && data.chunkCount is int
          && data.chunkCount <= 128
          && isNumberBetween(data.storedChunkCount, 1, data.chunkCount)
          && data.storedChunkCount <= (resource == null ? 1 : resource.data.storedChunkCount + 1);
      }
      allow read, delete: if isUser(uid);
      allow create, update: if isUser(uid) && isId(id) && isValidManifest(request.resource.data);
    }

    match /users/{uid}/blobChunks/{id} {
      function isValidChunk(data) {
        return hasExactFields(data, ['bytes']) && data.bytes is bytes && data.bytes.size() <= 262144;
      }
      allow get, delete: if isUser(uid);
      allow create, update: if isUser(uid) && isValidChunk(request.resource.data);
    }

    match /users/{uid}/slotGrants/{collectionName} {
      allow read, write: if false;
    }

    match /crashReports/{id} {
      allow read, write: if false;
    }

    match /deletedAccounts/{uid} {
      allow read, write: if false;
    }

    match /rateLimits/{id} {
      allow read, write: if false;
    }

    // Premium is written only by the functions, from a store's answer.
    match /entitlements/{uid} {
      allow get: if isUser(uid);
    }

    match /purchases/{id} {
      allow read, write: if false;
    }

    match /signInCodes/{id} {
      allow read, write: if false;
    }

    match /accountHolders/{uid} {
      allow read, write: if false;
    }

    match /claimedAccounts/{uid} {
      allow read, write: if false;
    }

    match /passkeys/{id} {
      allow read, write: if false;
    }

    match /passkeyChallenges/{id} {
      allow read, write: if false;
    }

    match /appleTokens/{id} {
      allow read, write: if false;
    }

    // The fields that a saved route and its published copy have in common.
    function hasValidRouteFields(data) {
      return isText(data.name, 120)
        && data.type in ['loop', 'outAndBack', 'oneWay', 'multiDay']
        && isList(data.waypoints, 200)
        && isList(data.dayBreaks, 200)
        && isList(data.hillIds, 5000)
        && hasExactFields(data.line, ['positions', 'heights', 'segments'])
        && isText(data.line.positions, 200000)
        && isText(data.line.heights, 200000)
        && isList(data.line.segments, 4000);
    }

    match /users/{uid}/routes/{id} {
      function isValidSavedRoute(data) {
        return hasValidRouteFields(data)
          && data.createdAt is number
          && data.distanceM is number
          && isNumberOrNull(data.ascentM)
          && data.estMinutes is number;
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id,
          ['name', 'type', 'createdAt', 'waypoints', 'dayBreaks', 'distanceM', 'ascentM',
            'estMinutes', 'hillIds', 'line'])
        && (isTombstone() || isValidSavedRoute(request.resource.data))
        && isWithinFreeLimit(uid, 'routes', id);
    }

    match /users/{uid}/walks/{id} {
      function isAmountOrNull(value) {
        return value == null || (value is number && value >= 0);
      }
      function isValidWalk(data) {
        return isText(data.name, 120)
          && isPartialDate(data.date)
          && data.source in ['gps', 'manual', 'import', 'watch']
          && data.state in ['recording', 'paused', 'finished']
          && isAmountOrNull(data.startedAt)
          && isAmountOrNull(data.endedAt)
          && isAmountOrNull(data.durationS)
          && isAmountOrNull(data.distanceM)
          && isAmountOrNull(data.ascentM)
          && isText(data.notes, 10000)
          && isIdOrNull(data.routeId)
          && isIdOrNull(data.externalActivityId)
          && data.isPublic is bool
          && isIdOrNull(data.trackBlobId)
          && isList(data.photoBlobIds, 100)
          && isList(data.offeredHillIds, 10000)
          && isText(data.outline, 1000)
          && isList(data.sharedSummits, 5000);
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id,
          ['name', 'date', 'source', 'state', 'startedAt', 'endedAt', 'durationS', 'distanceM',
           'ascentM', 'notes', 'routeId', 'externalActivityId', 'isPublic', 'trackBlobId',
           'photoBlobIds', 'offeredHillIds', 'outline', 'sharedSummits'])
        && (isTombstone() || isValidWalk(request.resource.data));
    }

    // The activity link is written only by the functions, and its tokens are read only by them.
    match /activityLinks/{uid} {
      allow get: if isUser(uid);
    }

    match /activityTokens/{uid} {
      allow read, write: if false;
    }

    match /activityLinkRequests/{id} {
      allow read, write: if false;
    }

    match /activityJobs/{id} {
      allow read, write: if false;
    }

    match /activityLeases/{id} {
      allow read, write: if false;
    }

    match /users/{uid}/activityImports/{id} {
      allow read: if isUser(uid);
    }

    match /users/{uid}/summitOffers/{id} {
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['reason'])
        && (isTombstone() || request.resource.data.reason in ['activityRemoved', 'disconnected']);
    }

    match /users/{uid}/heldSummits/{id} {
      function isValidHeldSummit(data) {
        return isId(data.walkId)
          && isHillId(data.hillId)
          && isPartialDate(data.date)
          && isNumberOrNull(data.reachedAt);
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['walkId', 'hillId', 'date', 'reachedAt'])
        && (isTombstone() || isValidHeldSummit(request.resource.data));
    }

    match /users/{uid}/efforts/{id} {
      function isValidEffort(data) {
        return isId(data.walkId)
          && isId(data.routeId)
          && isText(data.routeName, 120)
          && isId(data.lineId)
          && isPartialDate(data.date)
          && data.lengthM is int
          && data.totalSeconds is int
          && isList(data.splits, 10000)
          && isList(data.heightsM, 10001)
          && isList(data.summits, 5000)
          && (data.ghost == null || hasExactFields(data.ghost, ['id', 'name', 'lineId', 'splits']));
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id,
          ['walkId', 'routeId', 'routeName', 'lineId', 'date', 'lengthM', 'totalSeconds', 'splits',
           'heightsM', 'summits', 'ghost'])
        && (isTombstone() || isValidEffort(request.resource.data));
    }

    match /users/{uid}/effortPublications/{id} {
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['walkId'])
        && (isTombstone() || isId(request.resource.data.walkId));
    }

    match /users/{uid}/routePublications/{id} {
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['routeId', 'lineId'])
        && (isTombstone()
          || (isId(request.resource.data.routeId) && isId(request.resource.data.lineId)));
    }

    // A query must name one lineId, the hash of a line, so only those who have the line find it.
    match /efforts/{id} {
      function isValidPublicEffort(data) {
        return hasExactFields(data, ['userId', 'displayName', 'lineId', 'totalSeconds', 'splits'])
          && isId(id)
          && id[0:data.userId.size() + 1] == data.userId + '_'
          && isText(data.displayName, 40)
          && data.lineId.matches('[0-9a-f]{32}')
          && isList(data.splits, 10000)
          && data.totalSeconds is int
          && data.totalSeconds == data.splits[data.splits.size() - 1]
          && data.totalSeconds >= data.splits.size() * 10;
      }
      allow get: if ownsStored();
      allow list: if resource.data.lineId is string && request.query.limit <= 30;
      allow create: if ownsIncoming() && isValidPublicEffort(request.resource.data);
      allow update: if ownsStored() && ownsIncoming() && isValidPublicEffort(request.resource.data);
      allow delete: if ownsStoredOrMissing();
    }

    // A published copy never changes. Readers decode and check its line themselves.
    match /sharedRoutes/{id} {
      function isValidSharedRoute(data) {
        return hasExactFields(data, ['userId', 'authorName', 'name', 'type', 'createdAt',
            'waypoints', 'dayBreaks', 'hillIds', 'line'])
          && isText(data.authorName, 40)
          // A later date would pin the route to the top of its hills' pages.
          && isNumberBetween(data.createdAt, 0, (request.time + duration.value(1, 'd')).toMillis())
          && hasValidRouteFields(data);
      }
      allow get: if true;
      allow list: if request.query.limit <= 20;
      allow create: if ownsIncoming()
        && id.matches('[0-9a-f]{32}')
        && isValidSharedRoute(request.resource.data);
      allow delete: if ownsStoredOrMissing();
    }

    // A report and its photo are created together, deleted together and never edited.
    match /conditionReports/{id} {
      function getPhotoPath() {
        return /databases/$(database)/documents/conditionReportPhotos/$(id);
      }
      function isValidReport(data) {
        return hasExactFields(data, ['userId', 'authorName', 'lat', 'lon', 'cell', 'hillId',
            'category', 'note', 'photoUrl', 'createdAt', 'expiresAt'])
          && isText(data.authorName, 40)
          && isNumberBetween(data.lat, 49, 61)
          && isNumberBetween(data.lon, -14, 2)
          && data.cell == math.floor(data.lat * 4.0) * 1000 + math.floor(data.lon * 2.0) + 360
          && (data.hillId == null || isHillId(data.hillId))
          && data.category in ['snow', 'flooding', 'bridgeOut', 'pathClosed', 'other']
          && isText(data.note, 280)
          && data.photoUrl == 'conditionReportPhotos/' + id
          && data.createdAt is timestamp
          // Allows for a phone whose clock is slightly fast.
          && data.createdAt <= request.time + duration.value(5, 'm')
          && data.expiresAt == data.createdAt + duration.value(7, 'd');
      }
      // The approveReport function applies the rate limit and screens the text.
      function isApproved(data) {
        return get(/databases/$(database)/documents/users/$(data.userId)/slotGrants/conditionReports).data
          == { 'reportId': id, 'authorName': data.authorName, 'note': data.note };
      }
      allow get: if true;
      allow list: if request.query.limit <= 300;
      allow create: if ownsIncoming()
        && isId(id)
        && id.size() <= 64
        && isValidReport(request.resource.data)
        && isApproved(request.resource.data)
        && getAfter(getPhotoPath()).data.userId == request.auth.uid
        && !exists(/databases/$(database)/documents/hiddenReports/$(id));
      allow delete: if ownsStoredOrMissing() && !existsAfter(getPhotoPath());
    }

    match /conditionReportPhotos/{id} {
      function getReportPath() {
        return /databases/$(database)/documents/conditionReports/$(id);
      }
      function isValidPhoto(data, report) {
        return hasExactFields(data, ['userId', 'bytes', 'expiresAt'])
          && data.bytes is bytes
          && isNumberBetween(data.bytes.size(), 1, 1000000)
          && data.userId == report.userId
          && data.expiresAt == report.expiresAt;
      }
      allow get: if true;
      allow create: if ownsIncoming()
        && isValidPhoto(request.resource.data, getAfter(getReportPath()).data);
      allow delete: if ownsStoredOrMissing() && !existsAfter(getReportPath());
    }

    // One flag for each walker and report. Moderators read them through a function.
    match /reportFlags/{id} {
      function isValidFlag(data) {
        return hasExactFields(data, ['userId', 'reportId', 'reason', 'expiresAt'])
          && isId(data.reportId)
          && id == data.reportId + '_' + data.userId
          && data.reason in ['inaccurate', 'offensive', 'spam', 'privacy']
          && data.expiresAt
            == get(/databases/$(database)/documents/conditionReports/$(data.reportId)).data.expiresAt;
      }
      allow create: if ownsIncoming() && isValidFlag(request.resource.data);
      allow update: if ownsStored() && ownsIncoming() && isValidFlag(request.resource.data);
    }

    match /roles/{uid} {
      allow get: if isUser(uid);
    }

    match /hiddenReports/{id} {
      allow read, write: if false;
    }

    match /forecasts/{id} {
      allow read, write: if false;
    }

    match /users/{uid}/gearLists/{id} {
      function isValidGearList(data) {
        return isText(data.name, 120)
          && data.createdAt is number
          && isIdOrNull(data.walkId)
          && isList(data.items, 2000);
      }
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['name', 'createdAt', 'walkId', 'items'])
        && (isTombstone() || isValidGearList(request.resource.data))
        && isWithinFreeLimit(uid, 'gearLists', id);
    }

    match /users/{uid}/gearShares/{id} {
      allow read: if isUser(uid);
      allow create, update: if isSyncedWrite(uid, id, ['gearListId'])
        && (isTombstone() || isId(request.resource.data.gearListId));
    }

    // Points at one of the owner's lists. Visitors read that list through the gearPage function.
    match /sharedGearLists/{token} {
      allow get, delete: if ownsStoredOrMissing();
      allow create: if ownsIncoming()
        && token.matches('[0-9a-f]{32}')
        && hasExactFields(request.resource.data, ['userId', 'gearListId'])
        && isId(request.resource.data.gearListId);
    }

    // Only the joinParty and leaveParty functions write a party, and nobody can list them.
    match /parties/{code} {
      function isCurrentMember(party) {
        return isSignedIn() && request.auth.uid in party.memberIds && request.time < party.expiresAt;
      }
      allow get: if isCurrentMember(resource.data);

      match /partyPositions/{uid} {
        function isInParty() {
          return isCurrentMember(get(/databases/$(database)/documents/parties/$(code)).data);
        }
        function isUint32(value) {
          return value is int && isNumberBetween(value, 0, 4294967295);
        }
        function isValidCoordinates(position) {
          return hasExactFields(position, ['lat', 'lon'])
            && isNumberBetween(position.lat, -90, 90)
            && isNumberBetween(position.lon, -180, 180);
        }
        function isValidPartyPosition(data) {
          return hasExactFields(data, ['userId', 'memberId', 'version', 'name', 'position',
              'hasLeft', 'ageMs', 'sentAt', 'expiresAt'])
            && data.userId == uid
            && isUint32(data.memberId)
            && isUint32(data.version)
            && isText(data.name, 40)
            && (data.position == null || isValidCoordinates(data.position))
            && data.hasLeft == false
            && isUint32(data.ageMs)
            && data.sentAt == request.time
            && data.expiresAt <= request.time + duration.value(25, 'h');
        }
        allow read: if isInParty();
        allow create, update: if isUser(uid) && isInParty()
          && isValidPartyPosition(request.resource.data);
      }
    }

    // The rankCompletion function writes these two, after checking the walker's ascents.
    match /completions/{id} {
      allow read, write: if false;
    }

    // Holds only the time at which a list's ranks last changed.
    match /rankings/{listId} {
      allow get: if isSignedIn();
    }

    // The owner writes a share through the updateLiveShare function, which applies the server's
    // clock. Watchers read one through the liveSharePage function.
    match /liveShares/{token} {
      allow read, write: if false;
    }
  }
}
