-- Searchable text holds one normalised name per line, each after a space, so that '% ab%' finds the start of any word.

-- A LIKE pattern in which every character of `query` is literal. A query under 3 characters matches only the start of
-- a word, because a trigram index cannot serve it elsewhere.
CREATE FUNCTION to_word_search_pattern(query text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN CASE WHEN length(normalize_name(query)) < 3 THEN '% ' ELSE '%' END
  || regexp_replace(normalize_name(query), '([\\%_])', '\\\1', 'g') || '%';

ALTER TABLE users ADD COLUMN search_text text
  GENERATED ALWAYS AS (' ' || normalize_name(display_name) || E'\n ' || handle) STORED;

CREATE INDEX users_search_index ON users USING gin (search_text gin_trgm_ops);
CREATE INDEX collection_items_discover_index ON collection_items USING gin ((' ' || name_key) gin_trgm_ops);
