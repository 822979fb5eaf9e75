export const FRONT_DESK_PHONE_MIGRATION = /* sql */ `
ALTER TABLE properties ADD COLUMN front_desk_phone text;
`;
