export function addVesselRecords() {}
