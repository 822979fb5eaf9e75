export const EMAIL_FOLDING_MIGRATION = /* sql */ `
-- The conversions that emailSchema gained after 1.0.0. Without them, no input would equal a stored address.
CREATE FUNCTION fold_email(value text) RETURNS text LANGUAGE sql IMMUTABLE STRICT
RETURN (
  SELECT translate(
    translate(
      regexp_replace(value, '(^|[ -~])[\\u200C\\u200D]+', '\\1', 'g'),
      string_agg(chr(code_point + 65248), ''),
      string_agg(chr(code_point), '')
    ),
    -- Three apostrophes, seven dashes, and invisible characters, which are removed.
    U&'\\2018\\2019\\02BC\\2010\\2011\\2012\\2013\\2014\\2015\\2212\\00AD\\061C\\2061\\2062\\2063\\2064',
    repeat('''', 3) || repeat('-', 7)
  )
  -- Printable ASCII. Adding 65248 gives a character's full-width form.
  FROM generate_series(33, 126) AS code_point
);

-- Of several addresses that fold to one, the folded one keeps it, or else the first gets it.
UPDATE users SET email = fold_email(email) WHERE email ~ '[^ -~]' AND id IN (
  SELECT DISTINCT ON (fold_email(email)) id FROM users
  ORDER BY fold_email(email), email <> fold_email(email), created_at
);
UPDATE members SET invited_email = fold_email(invited_email) WHERE invited_email ~ '[^ -~]' AND id IN (
  SELECT DISTINCT ON (property_id, fold_email(invited_email)) id FROM members
  ORDER BY property_id, fold_email(invited_email), invited_email <> fold_email(invited_email), invited_at
);

-- A recipient that differs from the stay's address would count as a corrected one.
UPDATE stays SET guest_email = fold_email(guest_email) WHERE guest_email ~ '[^ -~]';
UPDATE message_logs SET recipient = fold_email(recipient) WHERE recipient ~ '[^ -~]';

DROP FUNCTION fold_email;
`;
