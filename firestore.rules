rules_version = '2';

// The policy of domain/tables, stated a second time; test/rules holds the two together.
// Whatever is not allowed here is refused. A request reads the caller's User, and a change of date the organisation,
// so a commit of any size stays inside Firestore's limit on such reads. Only an answer to a query reads its entry.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }
    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId;
    }
    // A session counts if it began in a way that we issue, and since the person's last were ended.
    function isLive(user) {
      return request.auth.token.firebase.sign_in_provider in ['password', 'custom']
        && request.auth.token.auth_time >= user.get('signInsFrom', 0);
    }
    // A temporary password is good only for choosing a new one.
    function isAdmitted(user, orgId) {
      return user.orgId == orgId && user.active == true && !user.get('mustChangePassword', false) && isLive(user);
    }
    function belongsTo(orgId) {
      return request.auth != null && me().orgId == orgId && isLive(me());
    }
    function activeIn(orgId) {
      return request.auth != null && isAdmitted(me(), orgId);
    }
    // A viewer has a manager's or captain's vessels, and of those sees only the money.
    function isViewer(user) {
      return user.role != 'crew' && user.get('viewOnly', false);
    }
    function seesWholeFleet() {
      return me().role == 'manager';
    }
    function isManager() {
      return seesWholeFleet() && !isViewer(me());
    }
    function isCaptain() {
      return me().role == 'captain' && !isViewer(me());
    }
    function isCrew() {
      return me().role == 'crew';
    }
    function keepsBooks() {
      return isCrew() && me().get('keepsBooks', false);
    }
    function keepsSafety() {
      return isCrew() && me().get('keepsSafety', false);
    }
    function seesItsVessel() {
      return seesWholeFleet() || resource.data.vesselId in me().vesselIds;
    }

    // Who reads a record

    function forShipsCompany() {
      return !isViewer(me()) && seesItsVessel();
    }
    function forThoseWhoSeeWages() {
      return !isCrew() && seesItsVessel();
    }
    function forOfficers() {
      return !isCrew() && forShipsCompany();
    }
    function holds(accountId) {
      return seesItsVessel() && accountId in me().heldAccounts;
    }
    function forPersonAnd(overseesCrew) {
      return isManager()
        || isMe(resource.data.userId)
        || (overseesCrew && resource.data.vesselIds.hasAny(me().vesselIds));
    }

    // Values

    function isText(value, max) {
      return value.trim() != '' && value.size() <= max;
    }
    function isId(value) {
      return value.size() <= 160 && value.matches('[A-Za-z0-9_-]+');
    }
    function isCurrency(value) {
      return value.matches('EUR|USD|GBP|AED|AFN|ALL|AMD|AOA|ARS|AUD|AWG|AZN|BAM|BBD|BDT|BHD|BIF|BMD|BND|BOB|BRL|BSD|BTN|BWP|BYN|BZD|CAD|CDF|CHF|CLP|CNY|COP|CRC|CUP|CVE|CZK|DJF|DKK|DOP|DZD|EGP|ERN|ETB|FJD|FKP|GEL|GHS|GIP|GMD|GNF|GTQ|GYD|HKD|HNL|HTG|HUF|IDR|ILS|INR|IQD|IRR|ISK|JMD|JOD|JPY|KES|KGS|KHR|KMF|KPW|KRW|KWD|KYD|KZT|LAK|LBP|LKR|LRD|LSL|LYD|MAD|MDL|MGA|MKD|MMK|MNT|MOP|MRU|MUR|MVR|MWK|MXN|MYR|MZN|NAD|NGN|NIO|NOK|NPR|NZD|OMR|PAB|PEN|PGK|PHP|PKR|PLN|PYG|QAR|RON|RSD|RUB|RWF|SAR|SBD|SCR|SDG|SEK|SGD|SHP|SLE|SOS|SRD|SSP|STN|SVC|SYP|SZL|THB|TJS|TMT|TND|TOP|TRY|TTD|TWD|TZS|UAH|UGX|UYU|UZS|VED|VES|VND|VUV|WST|XAF|XCD|XCG|XOF|XPF|YER|ZAR|ZMW|ZWG');
    }
    function isAmount(value, currency) {
      return value is int && value > 0 && value <= (currency.matches('EUR|USD|GBP') ? 1000000000 : 10000000000000);
    }
    function isMoney(money) {
      return money.size() == 2 && isCurrency(money.currency) && isAmount(money.cents, money.currency);
    }
    function isTime(value) {
      return value is int && value > 0 && value <= 9007199254740991;
    }
    // So that nobody can shorten the days in which a deletion can be undone.
    function isAboutNow(value) {
      return value is int && math.abs(value - request.time.toMillis()) <= 600000;
    }
    function isDate(value) {
      return value.matches(
        '(19|20)([0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|([02468][048]|[13579][26])-02-29)');
    }
    // Somewhere on Earth.
    function hasBegun(date) {
      return timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10])) <= request.time + duration.value(14, 'h');
    }
    function isFileOf(path, table, id) {
      return path.matches(table + '/' + id + '/[0-9a-f-]{36}[.](jpg|pdf)');
    }

    // Writes by a record's owner. A commit holds up to 500, so each looks up its `record` and the caller's
    // `user` once and hands them on.

    function isOwnWrite(record, user, orgId, owner) {
      return isAdmitted(user, orgId)
        && record[owner] == request.auth.uid
        && record.syncedAt == request.time
        && record.updatedAt is int
        && record.updatedAt <= request.time.toMillis() + 60000;
    }
    function ownerWrites(record, user, orgId, owner) {
      return !isViewer(user) && isOwnWrite(record, user, orgId, owner);
    }
    // When each part of a record was last changed.
    function isEditLog(edits, fields) {
      return edits.keys().hasOnly(fields) && edits.values().join(' ').matches('[A-Za-z0-9_ -]{0,1000}');
    }
    function creates(record, id, fields) {
      return isId(id)
        && record.keys().hasOnly(fields.concat(['updatedAt', 'edits', 'syncedAt']))
        && (!('edits' in record) || isEditLog(record.edits, fields));
    }
    // A device settles its edit part by part against the copy that it holds, so that has to be the stored one.
    // A write that names no parts competes as a whole, by its `updatedAt`.
    function follows(record, stored, fields) {
      return record.updatedAt > stored.get('updatedAt', 0)
        && record.get('basedOn', 0) is int
        && (!('edits' in record)
          || record.edits == stored.get('edits', null)
          || (record.basedOn == stored.get('updatedAt', 0) && isEditLog(record.edits, fields)))
        && record.diff(stored).affectedKeys().hasOnly(fields.concat(['updatedAt', 'basedOn', 'edits', 'syncedAt']));
    }
    // The owner is never among the `fields`, so the stored record is the caller's too.
    function updates(record, stored, fields) {
      return !('deletedAt' in stored) && follows(record, stored, fields);
    }
    // `stored` is null for a new record. The `fixed` fields are set then, and never change.
    function touchesOnly(record, stored, id, fixed, editable) {
      return stored == null ? creates(record, id, fixed.concat(editable)) : updates(record, stored, editable);
    }
    // A new personal record is shown to the person's captains, and to none on whose vessel they are not listed.
    function carriesOwnVessels(record, stored, user) {
      return stored != null
        || (record.vesselIds.hasAll(user.vesselIds)
          && record.vesselIds.hasOnly(user.vesselIds.concat(user.get('alsoListedOn', [])))
          && record.vesselIds.size() <= 100);
    }
    function reaches(user, vesselId) {
      return vesselId in user.vesselIds || user.role == 'manager';
    }
    function wasAboard(spell, date) {
      return spell.from <= date && date <= spell.to && request.time.toMillis() <= spell.until;
    }
    function maySend(user, record) {
      return reaches(user, record.vesselId) || wasAboard(user.formerVessels[record.vesselId], record.date);
    }
    function heldOn(user, record) {
      return user.role != 'crew' || record.date <= user.heldUntil[record.accountId];
    }
    // A new record may be dated in a closed month, but none may be moved into one.
    function isOpenDate(record, orgId) {
      return record.date[0:7]
        > get(/databases/$(database)/documents/organisations/$(orgId)).data.get(['closed', record.vesselId, 'month'], '');
    }

    match /users/{id} {
      // Also when deactivated, which is how a device finds out.
      allow get: if isMe(id) && isLive(me());
      allow read: if request.auth != null
        && isAdmitted(me(), me().orgId)
        && resource.data.orgId == me().orgId
        && (isManager()
          || (!isViewer(me()) && resource.data.vesselIds.hasAny(me().vesselIds))
          || ((isCaptain() || keepsSafety()) && resource.data.alsoListedOn.hasAny(me().vesselIds)));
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
        allow get: if activeIn(orgId) && reaches(me(), id);
        allow list: if activeIn(orgId) && seesWholeFleet();
      }
      match /weather/{id} {
        allow get: if activeIn(orgId) && reaches(me(), id);
        allow list: if activeIn(orgId) && seesWholeFleet();
      }
      match /rosters/{id} {
        allow get: if activeIn(orgId) && reaches(me(), id);
        allow list: if activeIn(orgId) && seesWholeFleet();
      }
      match /riskAssessments/{id} {
        allow read: if activeIn(orgId) && forShipsCompany();
      }
      match /procedures/{id} {
        allow read: if activeIn(orgId) && forShipsCompany();
      }
      match /budgets/{id} {
        allow read: if activeIn(orgId)
          && (forThoseWhoSeeWages() || (keepsBooks() && seesItsVessel() && resource.data.categoryId != 'crew-wages'));
      }
      match /history/{id} {
        allow read: if activeIn(orgId) && forThoseWhoSeeWages();
      }
      match /moneyAccounts/{id} {
        allow read: if activeIn(orgId) && (forThoseWhoSeeWages() || holds(id));
      }
      match /charters/{id} {
        allow read: if activeIn(orgId) && seesItsVessel() && (!isCrew() || keepsBooks() || me().crewCanLogExpenses == true);
      }
      match /settlements/{id} {
        allow read: if activeIn(orgId) && seesItsVessel() && (!isCrew() || keepsBooks());
      }
      match /closes/{id} {
        allow read: if activeIn(orgId) && forThoseWhoSeeWages();
      }
      match /remarks/{id} {
        allow read: if activeIn(orgId) && isManager();
      }
      match /imports/{id} {
        allow read: if activeIn(orgId) && seesWholeFleet();
      }
      match /statementLines/{id} {
        allow read: if activeIn(orgId) && (seesWholeFleet() || request.auth.uid in resource.data.sentTo);
      }
      match /lastHeard/{id} {
        allow read: if activeIn(orgId) && forOfficers();
      }
      match /vesselCertificates/{id} {
        allow read: if activeIn(orgId) && forOfficers();
      }
      match /assignments/{id} {
        allow read: if activeIn(orgId)
          && (forOfficers() || (keepsSafety() && seesItsVessel()) || isMe(resource.data.userId));
      }
      match /personalDetails/{id} {
        allow read: if activeIn(orgId) && forPersonAnd(isCaptain());
      }
      match /accessLog/{id} {
        allow read: if activeIn(orgId) && isManager();
      }
      match /pulses/{id} {
        allow read: if activeIn(orgId)
          && (seesWholeFleet()
            || resource.data.audience in ['everyone', request.auth.uid]
            || resource.data.audience in me().vesselIds);
      }
      // For version 1.0, which waits for this note.
      match /checkIns/{id} {
        allow get: if activeIn(orgId) && isMe(id);
      }
      match /documents/{id} {
        function isShownToMe() {
          return resource.data.visibility == 'all'
            || (resource.data.visibility == 'list'
              && (isCaptain() || request.auth.uid in resource.data.allowedUserIds));
        }
        allow read: if activeIn(orgId) && (isManager() || (forShipsCompany() && isShownToMe()));
      }

      // Written by their owner

      // A write may evaluate 1,000 expressions, and each item of a list is one. Hence the lists made by `split`.
      match /expenses/{id} {
        function mayLog(user, kind) {
          return user.role == 'crew'
            ? (user.crewCanLogExpenses == true && kind in ['expense', 'refund'])
              || (user.get('keepsBooks', false) && kind in ['expense', 'invoice', 'refund'])
            : kind in ['expense', 'invoice', 'wage', 'fee', 'refund'];
        }
        function isCharge(charged, currency) {
          return charged.currency != currency && isMoney(charged);
        }
        // Rules cannot loop, so the amounts are filled up to eight and added one by one.
        function addsUpTo(c, cents) {
          return c[0] + c[1] + c[2] + c[3] + c[4] + c[5] + c[6] + c[7] == cents;
        }
        function isSplit(categoryIds, amounts, cents) {
          return categoryIds.size() == amounts.size()
            && categoryIds.join(' ').split(' ') == categoryIds
            && categoryIds.join(' ').matches('[\\w-]{1,160}( [\\w-]{1,160})+')
            && !('crew-wages' in categoryIds)
            && amounts.join(' ').matches('[1-9][0-9]*( [1-9][0-9]*){1,7}')
            && addsUpTo(amounts.concat([0, 0, 0, 0, 0, 0]), cents);
        }
        function isSharedOut(split, cents) {
          return isSplit(split.categoryIds, split.cents, cents)
            && (split.size() == 2
              || (split.size() == 3 && split.toCharter.size() == split.cents.size() && split.toCharter.hasOnly([true, false])));
        }
        function isFirstPayment(payment, entry, user) {
          return user.role != 'crew'
            && (entry.kind in ['invoice', 'wage', 'fee'] || (entry.kind == 'expense' && entry.ownPocket))
            && entry.payments.size() == 1
            && payment.keys().hasOnly('cents date reference charged accountId by byName'.split(' '))
            && isAmount(payment.cents, entry.currency)
            && (!('charged' in payment) || isCharge(payment.charged, entry.currency))
            && isDate(payment.date)
            && (!('reference' in payment) || isText(payment.reference, 80))
            && (!('accountId' in payment || 'paidFrom' in entry) || (entry.paidFrom == [payment.accountId] && isId(payment.accountId)))
            && payment.by == entry.createdBy
            && payment.byName == user.displayName;
        }
        // Rules cannot loop, so the server counts the voided payments. An entry of format 1 has no count.
        function areAllVoided(payments, count) {
          return count == payments.size()
            || (payments.size() <= 3
              && 'voidedBy' in payments[0]
              && 'voidedBy' in payments[payments.size() - 1]
              && (payments.size() < 3 || 'voidedBy' in payments[1]));
        }
        // Rules cannot loop, so the paths are joined and counted by one pattern.
        function arePagesOfThis(paths) {
          return paths.concat(['']).join(' ')
            .matches('(expenses/' + id + '/[0-9a-f-]{36}[.](jpg|pdf) ){' + string(paths.size()) + '}');
        }
        // A correction has the pages of the entry that it replaces, so only a new path has to be its own.
        function addsOwnPages(pages, known) {
          return pages.size() <= 9 && arePagesOfThis(pages.removeAll(known));
        }
        function editable() {
          return 'kind categoryId cents currency charged split taxCents date dueDate supplier invoiceNumber crewUserId note ownPocket accountId movedAt charterId receiptPath morePages deletedAt'.split(' ');
        }
        function isEntry(entry, user) {
          return ownerWrites(entry, user, orgId, 'createdBy')
            && mayLog(user, entry.kind)
            && (entry.categoryId + ' ' + entry.get('crewUserId', '-') + ' ' + entry.get('accountId', '-') + ' ' + entry.get('charterId', '-'))
              .matches('[\\w-]{1,160}( [\\w-]{1,160}){3}')
            && isCurrency(entry.currency)
            && isAmount(entry.cents, entry.currency)
            && (!('charged' in entry) || isCharge(entry.charged, entry.currency))
            && (!('split' in entry) || isSharedOut(entry.split, entry.cents))
            && (!('taxCents' in entry) || (entry.taxCents is int && entry.taxCents > 0 && entry.taxCents <= entry.cents))
            && isDate(entry.date)
            && (!('dueDate' in entry) || isDate(entry.dueDate))
            && (!('supplier' in entry) || isText(entry.supplier, 120))
            && (!('invoiceNumber' in entry) || isText(entry.invoiceNumber, 40))
            && entry.get('movedAt', 1) is int
            && (!('note' in entry) || isText(entry.note, 500))
            && entry.get('ownPocket', false) is bool
            && (!('deletedAt' in entry) || isAboutNow(entry.deletedAt))
            && maySend(user, entry);
        }
        function mayCreate(entry, user) {
          return isEntry(entry, user)
            && creates(entry, id, editable().concat('createdBy vesselId payments paidFrom'.split(' ')))
            && isId(entry.vesselId)
            && (!('receiptPath' in entry) || isFileOf(entry.receiptPath, 'expenses', id))
            && (!('morePages' in entry) || addsOwnPages(entry.morePages, []))
            && (!('accountId' in entry) || heldOn(user, entry))
            && ('payments' in entry ? isFirstPayment(entry.payments[id], entry, user) : !('paidFrom' in entry));
        }
        function pagesOf(entry) {
          return entry.get('morePages', []).concat([entry.get('receiptPath', ''), '']);
        }
        // An approval or a close fixes all but the note, and a payment or match the money. None lets a page go.
        function keepsWhatIsFixed(changed, stored, entry) {
          return 'approvedBy' in entry || 'closedIn' in entry
            ? changed.hasOnly('note receiptPath morePages updatedAt basedOn edits syncedAt'.split(' '))
              && pagesOf(entry).hasAll(pagesOf(stored))
            : 'lineId' in entry
            ? !changed.hasAny('cents currency charged kind ownPocket deletedAt accountId'.split(' '))
              && pagesOf(entry).hasAll(pagesOf(stored))
            : !('payments' in entry)
              || (!changed.hasAny('cents currency charged kind ownPocket deletedAt'.split(' '))
                && pagesOf(entry).hasAll(pagesOf(stored)))
              || areAllVoided(stored.payments.values(), stored.get('paymentsVoided', 0));
        }
        function mayChange(changed, stored, entry, user) {
          return (!('receiptPath' in changed && 'receiptPath' in entry)
              || isFileOf(entry.receiptPath, 'expenses', id)
              || entry.receiptPath in stored.morePages)
            && (!('morePages' in entry) || addsOwnPages(entry.morePages, stored.get('morePages', [])))
            && !('loggedBy' in entry && entry.kind == 'wage')
            && (!('accountId' in changed && 'accountId' in entry) || heldOn(user, entry))
            && (!('date' in changed) || isOpenDate(entry, orgId))
            && keepsWhatIsFixed(changed, stored, entry);
        }
        function mayUpdate(stored, entry, user) {
          return isEntry(entry, user)
            && updates(entry, stored, editable())
            && mayLog(user, stored.kind)
            && mayChange(entry.diff(stored).affectedKeys(), stored, entry, user);
        }
        function isShownToMe() {
          return keepsBooks()
            ? resource.data.kind != 'wage'
              && (isMe(resource.data.createdBy) || (seesItsVessel() && resource.data.categoryId != 'crew-wages'))
            : forThoseWhoSeeWages() || (isMe(resource.data.createdBy) && (isCrew() || resource.data.ownPocket == true));
        }
        function touchesMyAccount() {
          return resource.data.kind != 'wage'
            && (holds(resource.data.accountId) || (seesItsVessel() && resource.data.paidFrom.hasAny(me().heldAccounts.keys())));
        }
        allow read: if activeIn(orgId) && (isShownToMe() || isMe(resource.data.loggedBy) || touchesMyAccount());
        allow create: if mayCreate(request.resource.data, me());
        allow update: if mayUpdate(resource.data, request.resource.data, me());
      }

      match /transfers/{id} {
        function hasItsEnds(moved) {
          return moved.kind in ['moneyIn', 'topUp', 'withdrawal', 'advance', 'return', 'exchange', 'moneyOut']
            && (moved.kind == 'moneyIn' ? !('fromAccountId' in moved) : isId(moved.fromAccountId))
            && (moved.kind == 'moneyOut' ? !('toAccountId' in moved) : isId(moved.toAccountId))
            && moved.get('fromAccountId', '') != moved.get('toAccountId', '')
            && (!('charterId' in moved) || (isId(moved.charterId) && moved.kind in ['moneyIn', 'moneyOut']));
        }
        function isAllowed(stored, moved, user) {
          return ownerWrites(moved, user, orgId, 'createdBy')
            && user.role != 'crew'
            && touchesOnly(moved, stored, id, ['createdBy', 'vesselId', 'kind', 'fromAccountId', 'toAccountId', 'charterId'],
              ['sent', 'received', 'date', 'movedAt', 'note', 'deletedAt'])
            && isId(moved.vesselId)
            && hasItsEnds(moved)
            && isMoney(moved.sent) && isMoney(moved.received)
            && (moved.sent.currency != moved.received.currency || moved.sent == moved.received)
            && isDate(moved.date)
            && isTime(moved.movedAt)
            && (!('note' in moved) || isText(moved.note, 500))
            && (!('deletedAt' in moved) || isAboutNow(moved.deletedAt))
            && !('closedIn' in moved)
            && (!moved.keys().hasAny(['sentLineId', 'receivedLineId'])
              || !moved.diff(stored).affectedKeys().hasAny(['sent', 'received', 'deletedAt']))
            && (stored == null || moved.date == stored.date || isOpenDate(moved, orgId))
            && maySend(user, moved);
        }
        allow read: if activeIn(orgId)
          && (forThoseWhoSeeWages()
            || holds(resource.data.fromAccountId)
            || holds(resource.data.toAccountId)
            || (keepsBooks() && seesItsVessel() && resource.data.charterId != ''));
        allow create: if isAllowed(null, request.resource.data, me());
        allow update: if isAllowed(resource.data, request.resource.data, me());
      }

      match /counts/{id} {
        function isAllowed(stored, count, user) {
          return ownerWrites(count, user, orgId, 'createdBy')
            && touchesOnly(count, stored, id,
              'createdBy vesselId accountId accountName cents currency date countedAt note fromUserId toUserId'.split(' '), ['deletedAt'])
            && isId(count.vesselId) && isId(count.accountId)
            && isId(count.get('fromUserId', '-')) && isId(count.get('toUserId', '-'))
            && isText(count.accountName, 60)
            && isCurrency(count.currency)
            && (count.cents == 0 || isAmount(count.cents, count.currency))
            && isDate(count.date)
            && isTime(count.countedAt)
            && (!('note' in count) || isText(count.note, 500))
            && (!('deletedAt' in count) || isAboutNow(count.deletedAt))
            && !('confirmedAt' in count)
            && heldOn(user, count)
            && maySend(user, count);
        }
        allow read: if activeIn(orgId)
          && (forThoseWhoSeeWages() || holds(resource.data.accountId) || (seesItsVessel() && isMe(resource.data.toUserId)));
        allow create: if isAllowed(null, request.resource.data, me());
        allow update: if isAllowed(resource.data, request.resource.data, me());
      }

      match /comments/{id} {
        function isAuthorOf(entry) {
          return isMe(entry.get('loggedBy', entry.createdBy));
        }
        function isAllowed(comment, user) {
          return isOwnWrite(comment, user, orgId, 'createdBy')
            && creates(comment, id, 'createdBy vesselId expenseId userId onWage kind text filePath createdAt'.split(' '))
            && isId(comment.vesselId) && isId(comment.expenseId) && isId(comment.userId)
            && comment.onWage is bool
            && comment.kind in ['question', 'request', 'answer']
            && ('text' in comment ? isText(comment.text, 1000) : comment.kind == 'request' || 'filePath' in comment)
            && (!('filePath' in comment) || isFileOf(comment.filePath, 'comments', id))
            && isTime(comment.createdAt)
            && ((user.role != 'crew' && reaches(user, comment.vesselId))
              || (comment.kind == 'answer'
                && isMe(comment.userId)
                && isAuthorOf(get(/databases/$(database)/documents/organisations/$(orgId)/expenses/$(comment.expenseId)).data)));
        }
        allow read: if activeIn(orgId)
          && (forThoseWhoSeeWages() || (isMe(resource.data.userId) && resource.data.onWage == false));
        allow create: if isAllowed(request.resource.data, me());
      }

      match /restDays/{id} {
        function isAllowed(stored, day, user) {
          return ownerWrites(day, user, orgId, 'userId')
            // A day that was cleared can be recorded again.
            && (stored == null
              ? creates(day, id, ['userId', 'date', 'vesselIds', 'vesselId', 'cells'])
              : follows(day, stored, ['vesselId', 'cells', 'deletedAt']))
            && (!('deletedAt' in day) || isAboutNow(day.deletedAt))
            && carriesOwnVessels(day, stored, user)
            && !('approvedBy' in day)
            && id == day.userId + '_' + day.date
            && isId(day.vesselId)
            && day.cells.matches('[01]{48}')
            && isDate(day.date)
            && hasBegun(day.date)
            && maySend(user, day);
        }
        allow read: if activeIn(orgId) && forPersonAnd(isCaptain() || keepsSafety());
        allow create: if isAllowed(null, request.resource.data, me());
        allow update: if isAllowed(resource.data, request.resource.data, me());
      }

      match /certificates/{id} {
        function isAllowed(stored, held, user) {
          return ownerWrites(held, user, orgId, 'userId')
            && touchesOnly(held, stored, id, ['userId', 'vesselIds'],
              ['type', 'number', 'issuedOn', 'expiresOn', 'remindDays', 'filePath', 'deletedAt'])
            && carriesOwnVessels(held, stored, user)
            && isText(held.type, 120)
            && isDate(held.issuedOn)
            && ((stored != null && held.issuedOn == stored.issuedOn) || hasBegun(held.issuedOn))
            && held.remindDays is int && held.remindDays >= 1 && held.remindDays <= 365
            && (!('number' in held) || isText(held.number, 60))
            && (!('expiresOn' in held) || (isDate(held.expiresOn) && held.expiresOn >= held.issuedOn))
            && (!('filePath' in held) || isFileOf(held.filePath, 'certificates', id))
            && (!('deletedAt' in held) || isAboutNow(held.deletedAt));
        }
        allow read: if activeIn(orgId) && forPersonAnd(isCaptain() || keepsSafety());
        allow create: if isAllowed(null, request.resource.data, me());
        allow update: if isAllowed(resource.data, request.resource.data, me());
      }

      match /visaTrips/{id} {
        function isAllowed(stored, trip, user) {
          return ownerWrites(trip, user, orgId, 'userId')
            && touchesOnly(trip, stored, id, ['userId', 'vesselIds'],
              ['country', 'visaType', 'entryDate', 'exitDate', 'note', 'deletedAt'])
            && carriesOwnVessels(trip, stored, user)
            && isText(trip.country, 60)
            && isText(trip.visaType, 60)
            && isDate(trip.entryDate) && isDate(trip.exitDate) && trip.exitDate >= trip.entryDate
            && (!('note' in trip) || isText(trip.note, 500))
            && (!('deletedAt' in trip) || isAboutNow(trip.deletedAt));
        }
        allow read: if activeIn(orgId) && forPersonAnd(isCaptain());
        allow create: if isAllowed(null, request.resource.data, me());
        allow update: if isAllowed(resource.data, request.resource.data, me());
      }

      match /presence/{id} {
        function isAllowed(stored, tile, user) {
          return ownerWrites(tile, user, orgId, 'userId')
            && touchesOnly(tile, stored, id, ['userId', 'vesselId'], ['state', 'changedAt'])
            && id == tile.userId + '_' + tile.vesselId
            && reaches(user, tile.vesselId)
            && tile.state in ['aboard', 'ashore', 'leave']
            && isTime(tile.changedAt);
        }
        allow read: if activeIn(orgId) && forShipsCompany();
        allow create: if isAllowed(null, request.resource.data, me());
        allow update: if isAllowed(resource.data, request.resource.data, me());
      }

      match /alerts/{id} {
        function isAllowed(alert, user) {
          return ownerWrites(alert, user, orgId, 'raisedBy')
            && creates(alert, id, ['raisedBy', 'vesselId', 'level', 'text', 'raisedAt'])
            && isId(alert.vesselId)
            && reaches(user, alert.vesselId)
            && alert.level in ['info', 'warning', 'critical']
            && isText(alert.text, 500)
            && isTime(alert.raisedAt);
        }
        allow read: if activeIn(orgId) && forShipsCompany();
        allow create: if isAllowed(request.resource.data, me());
      }

      match /notifications/{id} {
        function isAllowed(stored, item, user) {
          return isOwnWrite(item, user, orgId, 'userId')
            && updates(item, stored, ['readAt', 'deletedAt'])
            && (!('deletedAt' in item) || isAboutNow(item.deletedAt))
            && (!('readAt' in item) || isTime(item.readAt));
        }
        allow read: if activeIn(orgId) && isMe(resource.data.userId);
        allow update: if isAllowed(resource.data, request.resource.data, me());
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
