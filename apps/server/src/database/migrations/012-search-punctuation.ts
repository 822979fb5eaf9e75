export const SEARCH_PUNCTUATION_MIGRATION = /* sql */ `
-- Also removes hyphens and apostrophes. unaccent makes them ASCII, except the accents that people type as apostrophes.
CREATE OR REPLACE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN translate(lower(public.unaccent('public.unaccent', value) COLLATE public.natural_order) COLLATE "default", '-''´\`', '');

-- A stored generated column is recomputed only when its source column is written.
UPDATE stays SET guest_name = guest_name WHERE guest_search_name <> normalize_search_text(guest_name);
UPDATE spaces SET name = name WHERE search_name <> normalize_search_text(name);
UPDATE devices SET name = name WHERE search_name <> normalize_search_text(name);
`;
