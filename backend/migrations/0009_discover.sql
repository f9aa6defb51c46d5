-- Searchable text holds one normalised name per line, each after a space, so that '% ab%' finds the start of any word.

-- A LIKE pattern in which every character of `query` is literal, and which a trigram index can serve: with under 3
-- letters or digits it matches only the start of a word, and with none it is NULL.
CREATE FUNCTION to_word_search_pattern(query text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT CASE WHEN letter_count >= 3 THEN '%' WHEN letter_count > 0 THEN '% ' END
    || regexp_replace(query_key, '([\\%_])', '\\\1', 'g') || '%'
  FROM normalize_name(query) query_key, length(regexp_replace(query_key, '[[:punct:] ]', '', 'g')) letter_count
);

ALTER TABLE users ADD COLUMN search_text text
  GENERATED ALWAYS AS (' ' || normalize_name(display_name) || E'\n ' || handle) STORED;

CREATE INDEX users_search_index ON users USING gin (search_text gin_trgm_ops);
CREATE INDEX collection_items_discover_index ON collection_items USING gin ((' ' || name_key) gin_trgm_ops);
