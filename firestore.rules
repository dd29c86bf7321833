rules_version = '2';

// The policy of domain/tables, stated a second time; test/rules holds the two together.
// Whatever is not allowed here is refused. A request reads one other document, the caller's User,
// so a commit of any size stays inside Firestore's limit on such reads.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }
    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId;
    }
    function belongsTo(orgId) {
      return request.auth != null && me().orgId == orgId;
    }
    function activeIn(orgId) {
      return belongsTo(orgId) && me().active == true;
    }
    function isManager() {
      return me().role == 'manager';
    }
    function isCaptain() {
      return me().role == 'captain';
    }
    function isCrew() {
      return me().role == 'crew';
    }
    function serves(vesselId) {
      return vesselId in me().vesselIds;
    }

    // Who reads a record

    function forShipsCompany() {
      return isManager() || serves(resource.data.vesselId);
    }
    function forOfficers() {
      return isManager() || (isCaptain() && serves(resource.data.vesselId));
    }
    function forPersonAndCaptains() {
      return isManager()
        || isMe(resource.data.userId)
        || (isCaptain() && resource.data.vesselIds.hasAny(me().vesselIds));
    }

    // Values

    function isText(value, max) {
      return value is string && value.size() <= max && value.trim() != '';
    }
    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,160}');
    }
    function isTime(value) {
      return value is int && value > 0 && value <= 9007199254740991;
    }
    // So that nobody can shorten the days in which a deletion can be undone.
    function isAboutNow(value) {
      return value is int && math.abs(value - request.time.toMillis()) <= 600000;
    }
    function isDate(value) {
      return value.matches('(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])')
        || value.matches('(19|20)[0-9]{2}-((0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)')
        || value.matches('(19|20)([02468][048]|[13579][26])-02-29');
    }
    function isFileOf(path, table, id) {
      return path.matches(table + '/' + id + '/[0-9a-f-]{36}[.](jpg|pdf)');
    }

    // Writes by a record's owner

    function isStamped(record) {
      return record.syncedAt == request.time
        && record.updatedAt is int
        && record.updatedAt <= request.time.toMillis() + 60000;
    }
    function ownerCreates(orgId, id, owner, fields) {
      let record = request.resource.data;
      return activeIn(orgId)
        && isId(id)
        && isMe(record[owner])
        && isStamped(record)
        && record.keys().hasOnly(fields.concat([owner, 'updatedAt', 'syncedAt']));
    }
    function ownerUpdates(orgId, owner, fields) {
      let record = request.resource.data;
      return activeIn(orgId)
        && isMe(resource.data[owner])
        && !('deletedAt' in resource.data)
        && isStamped(record)
        && record.updatedAt > resource.data.get('updatedAt', 0)
        && record.get('basedOn', 0) is int
        && record.diff(resource.data).affectedKeys().hasOnly(fields.concat(['updatedAt', 'basedOn', 'syncedAt']));
    }
    function carriesMyVessels() {
      return request.resource.data.vesselIds == me().vesselIds;
    }
    function reaches(vesselId) {
      return isManager() || serves(vesselId);
    }
    function wasAboard(spell, date) {
      return spell.from <= date && date <= spell.to && request.time.toMillis() <= spell.until;
    }
    function delivers(record) {
      return reaches(record.vesselId) || wasAboard(me().formerVessels[record.vesselId], record.date);
    }

    match /users/{id} {
      // Also when deactivated, which is how a device finds out.
      allow get: if isMe(id);
      allow read: if request.auth != null
        && me().active == true
        && resource.data.orgId == me().orgId
        && (isManager() || resource.data.vesselIds.hasAny(me().vesselIds));
    }

    match /organisations/{orgId} {
      allow get: if activeIn(orgId);

      // Written by the server alone

      match /categories/{id} {
        allow read: if activeIn(orgId);
      }
      match /fxRates/{id} {
        allow read: if activeIn(orgId);
      }
      match /vessels/{id} {
        allow get: if activeIn(orgId) && reaches(id);
        allow list: if activeIn(orgId) && isManager();
      }
      match /weather/{id} {
        allow get: if activeIn(orgId) && reaches(id);
        allow list: if activeIn(orgId) && isManager();
      }
      match /riskAssessments/{id} {
        allow read: if activeIn(orgId) && forShipsCompany();
      }
      match /procedures/{id} {
        allow read: if activeIn(orgId) && forShipsCompany();
      }
      match /budgets/{id} {
        allow read: if activeIn(orgId) && forOfficers();
      }
      match /history/{id} {
        allow read: if activeIn(orgId) && forOfficers();
      }
      match /vesselCertificates/{id} {
        allow read: if activeIn(orgId) && forOfficers();
      }
      match /assignments/{id} {
        allow read: if activeIn(orgId) && (forOfficers() || isMe(resource.data.userId));
      }
      match /personalDetails/{id} {
        allow read: if activeIn(orgId) && forPersonAndCaptains();
      }
      match /accessLog/{id} {
        allow read: if activeIn(orgId) && isManager();
      }
      match /checkIns/{id} {
        allow get: if activeIn(orgId) && isMe(id);
      }
      match /documents/{id} {
        function isShownToMe() {
          return resource.data.visibility == 'all'
            || (resource.data.visibility == 'list'
              && (isCaptain() || request.auth.uid in resource.data.allowedUserIds));
        }
        allow read: if activeIn(orgId) && (isManager() || (serves(resource.data.vesselId) && isShownToMe()));
      }

      // Written by their owner

      match /expenses/{id} {
        function editable() {
          return ['kind', 'categoryId', 'cents', 'currency', 'date', 'dueDate', 'supplier', 'crewUserId',
            'note', 'ownPocket', 'receiptPath', 'deletedAt'];
        }
        function mayLog(kind) {
          return isCrew()
            ? me().crewCanLogExpenses == true && kind in ['expense', 'refund']
            : kind in ['expense', 'invoice', 'wage', 'fee', 'refund'];
        }
        function isAllowed(entry) {
          return mayLog(entry.kind)
            && isId(entry.vesselId)
            && isId(entry.categoryId)
            && entry.cents is int && entry.cents > 0 && entry.cents <= 1000000000
            && entry.currency in ['USD', 'EUR', 'GBP']
            && isDate(entry.date)
            && (!('dueDate' in entry) || isDate(entry.dueDate))
            && (!('supplier' in entry) || isText(entry.supplier, 120))
            && (!('crewUserId' in entry) || isId(entry.crewUserId))
            && (!('note' in entry) || isText(entry.note, 500))
            && (!('ownPocket' in entry) || entry.ownPocket is bool)
            && (!('receiptPath' in entry) || isFileOf(entry.receiptPath, 'expenses', id))
            && (!('deletedAt' in entry) || isAboutNow(entry.deletedAt))
            && delivers(entry);
        }
        allow read: if activeIn(orgId) && (forOfficers() || (isCrew() && isMe(resource.data.createdBy)));
        allow create: if ownerCreates(orgId, id, 'createdBy', editable().concat(['vesselId']))
          && isAllowed(request.resource.data);
        allow update: if ownerUpdates(orgId, 'createdBy', editable()) && isAllowed(request.resource.data);
      }

      match /restDays/{id} {
        function isAllowed(day) {
          return id == day.userId + '_' + day.date
            && isId(day.vesselId)
            && day.cells.matches('[01]{48}')
            && isDate(day.date)
            // The day has begun somewhere on Earth.
            && timestamp.date(int(day.date[0:4]), int(day.date[5:7]), int(day.date[8:10]))
              <= request.time + duration.value(14, 'h')
            && delivers(day);
        }
        allow read: if activeIn(orgId) && forPersonAndCaptains();
        allow create: if ownerCreates(orgId, id, 'userId', ['vesselId', 'date', 'cells', 'vesselIds'])
          && carriesMyVessels()
          && isAllowed(request.resource.data);
        allow update: if ownerUpdates(orgId, 'userId', ['vesselId', 'cells'])
          && !('approvedBy' in resource.data)
          && isAllowed(request.resource.data);
      }

      match /certificates/{id} {
        function editable() {
          return ['type', 'number', 'issuedOn', 'expiresOn', 'remindDays', 'filePath', 'deletedAt'];
        }
        function isAllowed(held) {
          return isText(held.type, 120)
            && isDate(held.issuedOn)
            && held.remindDays is int && held.remindDays >= 1 && held.remindDays <= 365
            && (!('number' in held) || isText(held.number, 60))
            && (!('expiresOn' in held) || (isDate(held.expiresOn) && held.expiresOn >= held.issuedOn))
            && (!('filePath' in held) || isFileOf(held.filePath, 'certificates', id))
            && (!('deletedAt' in held) || isAboutNow(held.deletedAt));
        }
        allow read: if activeIn(orgId) && forPersonAndCaptains();
        allow create: if ownerCreates(orgId, id, 'userId', editable().concat(['vesselIds']))
          && carriesMyVessels()
          && isAllowed(request.resource.data);
        allow update: if ownerUpdates(orgId, 'userId', editable()) && isAllowed(request.resource.data);
      }

      match /visaTrips/{id} {
        function editable() {
          return ['country', 'visaType', 'entryDate', 'exitDate', 'note', 'deletedAt'];
        }
        function isAllowed(trip) {
          return isText(trip.country, 60)
            && isText(trip.visaType, 60)
            && isDate(trip.entryDate) && isDate(trip.exitDate) && trip.exitDate >= trip.entryDate
            && (!('note' in trip) || isText(trip.note, 500))
            && (!('deletedAt' in trip) || isAboutNow(trip.deletedAt));
        }
        allow read: if activeIn(orgId) && forPersonAndCaptains();
        allow create: if ownerCreates(orgId, id, 'userId', editable().concat(['vesselIds']))
          && carriesMyVessels()
          && isAllowed(request.resource.data);
        allow update: if ownerUpdates(orgId, 'userId', editable()) && isAllowed(request.resource.data);
      }

      match /presence/{id} {
        function isAllowed(tile) {
          return id == tile.userId + '_' + tile.vesselId
            && reaches(tile.vesselId)
            && tile.state in ['aboard', 'ashore', 'leave']
            && isTime(tile.changedAt);
        }
        allow read: if activeIn(orgId) && forShipsCompany();
        allow create: if ownerCreates(orgId, id, 'userId', ['vesselId', 'state', 'changedAt'])
          && isAllowed(request.resource.data);
        allow update: if ownerUpdates(orgId, 'userId', ['state', 'changedAt'])
          && isAllowed(request.resource.data);
      }

      match /alerts/{id} {
        function isAllowed(alert) {
          return isId(alert.vesselId)
            && reaches(alert.vesselId)
            && alert.level in ['info', 'warning', 'critical']
            && isText(alert.text, 500)
            && isTime(alert.raisedAt);
        }
        allow read: if activeIn(orgId) && forShipsCompany();
        allow create: if ownerCreates(orgId, id, 'raisedBy', ['vesselId', 'level', 'text', 'raisedAt'])
          && isAllowed(request.resource.data);
      }

      match /notifications/{id} {
        allow read: if activeIn(orgId) && isMe(resource.data.userId);
        allow update: if ownerUpdates(orgId, 'userId', ['readAt'])
          && (!('readAt' in request.resource.data) || isTime(request.resource.data.readAt));
      }

      // A device's note of its last commit, by which it learns the fate of one whose reply was lost.
      match /devices/{id} {
        function isMine() {
          return id.split('_')[0] == request.auth.uid;
        }
        function isNote(note, sequence) {
          return note.keys().hasOnly(['userId', 'sequence', 'changeIds', 'syncedAt'])
            && isId(id)
            && isMe(note.userId)
            && note.sequence == sequence
            && note.changeIds is string && note.changeIds.size() <= 8000
            && note.syncedAt == request.time;
        }
        allow get: if belongsTo(orgId) && isMine();
        allow create: if activeIn(orgId) && isMine() && isNote(request.resource.data, 1);
        allow update: if activeIn(orgId) && isMine() && isNote(request.resource.data, resource.data.sequence + 1);
      }
    }
  }
}
