export const ENERGY_MIGRATION = /* sql */ `
-- The last value of each cumulative meter.
CREATE TABLE energy_meters (
  property_id uuid NOT NULL REFERENCES properties,
  gateway_device_id text NOT NULL,
  total_kwh double precision NOT NULL,
  read_at timestamptz(3) NOT NULL,
  PRIMARY KEY (property_id, gateway_device_id)
);

-- The consumption in the metered part of a hotel day. A day without meter values has no row.
CREATE TABLE energy_readings (
  property_id uuid NOT NULL REFERENCES properties,
  date date NOT NULL,
  kwh_actual double precision NOT NULL,
  metered_from timestamptz(3) NOT NULL,
  metered_to timestamptz(3) NOT NULL,
  PRIMARY KEY (property_id, date)
);
`;
