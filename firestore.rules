rules_version = '2';

// Whatever no rule allows is denied, which covers quotas, purchases and accountDeletions.
// Keys and ranges mirror src/domain/records.ts; test/rules/schemas.test.ts keeps them in step.
// Rules cannot iterate, so list elements are validated by whoever reads them.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account by up to an hour.
    function hasAccount() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/accountDeletions/$(request.auth.uid));
    }

    function isOwner(data) {
      return data.ownerId == request.auth.uid;
    }

    // Sync reads a possibly missing document before it writes.
    function canRead() {
      return hasAccount() && (resource == null || isOwner(resource.data));
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isTimestamp(value) {
      return isInteger(value, 0, 100000000000000);
    }

    // A pattern counts code points, as zod does; size() counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function hasVersionFields(data, id) {
      return data.id == id && isId(id) && isTimestamp(data.updatedAt) && isId(data.mutationId);
    }

    // Mirrors isNewerVersion in src/domain/merge.ts, except that a tombstone is immutable.
    function isNewerVersion(data, stored) {
      return !stored.deleted && (
        data.deleted
        || data.updatedAt > stored.updatedAt
        || (data.updatedAt == stored.updatedAt && data.mutationId > stored.mutationId)
      );
    }

    function canWrite(id) {
      let data = request.resource.data;
      return hasAccount()
        && isOwner(data)
        && hasVersionFields(data, id)
        && (resource == null || (isOwner(resource.data) && isNewerVersion(data, resource.data)));
    }

    function isTombstone(data) {
      return data.deleted == true
        && data.keys().hasOnly(['id', 'ownerId', 'updatedAt', 'mutationId', 'deleted']);
    }

    function isLiveRecord(data, keys) {
      return data.deleted == false
        && isTimestamp(data.createdAt)
        && data.keys().hasOnly(
          keys.concat(['id', 'ownerId', 'createdAt', 'updatedAt', 'mutationId', 'deleted'])
        );
    }

    function isSquad(data) {
      return isLiveRecord(data, ['name', 'benchPolicy', 'emailRecipients'])
        && isText(data.name, 1, 30)
        && data.benchPolicy in ['fewestGames', 'mostGames']
        && isList(data.emailRecipients, 25);
    }

    function isPlayer(data) {
      return isLiveRecord(data, ['name', 'rating', 'position', 'squadIds'])
        && isText(data.name, 1, 40)
        && data.rating is number && data.rating >= 0 && data.rating <= 10
        && data.rating * 2 == math.floor(data.rating * 2)
        && data.position in ['gk', 'outfield', 'any']
        && isList(data.squadIds, 100);
    }

    // The fields that fixtures and matches share.
    function hasGameFields(data) {
      return isId(data.squadId)
        && isText(data.timeZone, 1, 64)
        && isText(data.pitch, 0, 80)
        && isInteger(data.size, 4, 11)
        && isId(data.teamAStyleId)
        && isId(data.teamBStyleId);
    }

    function isFixture(data) {
      return isLiveRecord(data, [
          'squadId', 'weekday', 'kickoffTime', 'timeZone', 'pitch', 'size', 'teamAStyleId',
          'teamBStyleId', 'reminderMinutes', 'emailReminders', 'skippedDates'
        ])
        && hasGameFields(data)
        && isInteger(data.weekday, 0, 6)
        && data.kickoffTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && (data.reminderMinutes == null || isInteger(data.reminderMinutes, 0, 2880))
        && data.emailReminders is bool
        && isList(data.skippedDates, 52);
    }

    function isLineup(lineup) {
      return lineup.keys().hasOnly(['teamA', 'teamB', 'bench'])
        && isList(lineup.teamA, 200)
        && isList(lineup.teamB, 200)
        && isList(lineup.bench, 200);
    }

    function isMatch(data) {
      return isLiveRecord(data, [
          'squadId', 'fixtureId', 'fixtureDate', 'kickoff', 'timeZone', 'pitch', 'size', 'lineup',
          'teamAStyleId', 'teamBStyleId', 'scoreA', 'scoreB', 'status'
        ])
        && hasGameFields(data)
        && (data.fixtureId == null || isId(data.fixtureId))
        && (data.fixtureDate == null || data.fixtureDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
        && isTimestamp(data.kickoff)
        && isLineup(data.lineup)
        && (data.scoreA == null || isInteger(data.scoreA, 0, 99))
        && (data.scoreB == null || isInteger(data.scoreB, 0, 99))
        && data.status in ['draft', 'saved', 'played', 'cancelled'];
    }

    function isFee(data) {
      return isLiveRecord(data, ['totalPence', 'exemptPlayerIds', 'extraPayers', 'payments'])
        && isInteger(data.totalPence, 0, 10000000)
        && isList(data.exemptPlayerIds, 200)
        && isList(data.extraPayers, 200)
        && isList(data.payments, 200);
    }

    // A fee shares its match's id and may be synced before the match.
    function isForeignMatch(id) {
      let matchPath = /databases/$(database)/documents/matches/$(id);
      return exists(matchPath) && !isOwner(get(matchPath).data);
    }

    match /squads/{id} {
      allow read: if canRead();
      allow create, update: if canWrite(id)
        && (isTombstone(request.resource.data) || isSquad(request.resource.data));
    }

    // Rules cannot count, so only the createPlayer function creates a live player.
    match /players/{id} {
      allow read: if canRead();
      allow create: if canWrite(id) && isTombstone(request.resource.data);
      allow update: if canWrite(id)
        && (isTombstone(request.resource.data) || isPlayer(request.resource.data));
    }

    match /fixtures/{id} {
      allow read: if canRead();
      allow create, update: if canWrite(id)
        && (isTombstone(request.resource.data) || isFixture(request.resource.data));
    }

    match /matches/{id} {
      allow read: if canRead();
      allow create, update: if canWrite(id)
        && (isTombstone(request.resource.data) || isMatch(request.resource.data));
    }

    match /fees/{id} {
      allow read: if canRead();
      allow create, update: if canWrite(id)
        && !isForeignMatch(id)
        && (isTombstone(request.resource.data) || isFee(request.resource.data));
    }

    // Only the server writes these.
    match /{collection}/{id} {
      allow read: if collection in ['users', 'teamStyles', 'links', 'rsvps', 'reminderJobs']
        && canRead();
    }
  }
}
