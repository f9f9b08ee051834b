rules_version = '2';

// Whatever is not matched here is closed to clients. The functions use the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isHolder(sellerId) {
      return request.auth.uid in get(/databases/$(database)/documents/accounts/$(sellerId)).data.holderIds;
    }

    // An account sells in one region, and the largest region has 16 marketplaces.
    function isMarketplaceList(ids) {
      return ids is list && ids.size() <= 16 && ids.hasOnly([
        'ATVPDKIKX0DER', 'A2EUQ1WTGCTBG2', 'A1AM78C64UM0Y8', 'A2Q3Y263D00KWC',
        'A1F83G8C2ARO7P', 'A1PA6795UKMFR9', 'A13V1IB3VIYZZH', 'APJ6JRA9NG5V4', 'A1RKKUPIHCS9HS',
        'A1805IZSGTT6HS', 'AMEN7PMS3EDWL', 'A28R8C7NBKEWEA', 'A2NODRKZP88ZB9', 'A1C3SOZRARQ6R3',
        'A33AVAJ2PDY3EV', 'A2VIGQ35RCS4UG', 'A17E79C6D8DWNP', 'ARBP9OOSHTCHU', 'AE08WJ6YKNBMC',
        'A21TJRUUN4KGV', 'A1VC38T7YXB528', 'A39IBJ37TRP1C6', 'A19VAU5U5O7RUS'
      ]);
    }

    function isLimitAt(limits, index) {
      return index >= limits.size() || isLimit(limits[index]);
    }

    function isLimit(amountMinor) {
      return amountMinor is int && amountMinor > 0 && amountMinor < 1000000000000;
    }

    // Rules have no loops, so each index is checked on its own.
    function isLimitList(limits) {
      return isLimitAt(limits, 0) && isLimitAt(limits, 1) && isLimitAt(limits, 2)
        && isLimitAt(limits, 3) && isLimitAt(limits, 4) && isLimitAt(limits, 5)
        && isLimitAt(limits, 6) && isLimitAt(limits, 7) && isLimitAt(limits, 8)
        && isLimitAt(limits, 9) && isLimitAt(limits, 10) && isLimitAt(limits, 11)
        && isLimitAt(limits, 12) && isLimitAt(limits, 13) && isLimitAt(limits, 14)
        && isLimitAt(limits, 15);
    }

    function isAlertSettings(settings) {
      return settings.keys().hasOnly(['saleMarketplaceIds', 'healthMarketplaceIds', 'spendLimitsMinor'])
        && isMarketplaceList(settings.saleMarketplaceIds)
        && isMarketplaceList(settings.healthMarketplaceIds)
        && isMarketplaceList(settings.spendLimitsMinor.keys())
        && isLimitList(settings.spendLimitsMinor.values());
    }

    match /users/{userId}/alertSettings/{sellerId} {
      allow read, delete: if isOwner(userId);
      allow create, update: if isOwner(userId) && isAlertSettings(request.resource.data) && isHolder(sellerId);
    }

    match /users/{userId}/entitlement/current {
      allow get: if isOwner(userId);
    }
  }
}
