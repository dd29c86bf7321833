export function addCrewRecords() {}
