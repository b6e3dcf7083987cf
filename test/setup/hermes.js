// Hermes lacks these, so a test must fail where a phone would.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
