export interface RideImportTables {}
