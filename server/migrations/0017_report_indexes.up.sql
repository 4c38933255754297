-- A search key is the start of a building's id followed by the start of a word. With an index of
-- keys, a search reads the entries of one building, however many buildings share the table. Both
-- parts are shortened, so keys only narrow a search: the query still compares building and words.
-- COST makes the planner read the index in place of calling the function for each row.
CREATE FUNCTION to_search_keys(building uuid, words tsvector) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
BEGIN
  RETURN array_to_tsvector(ARRAY(SELECT left(building::text, 8) || left(lexeme, 12) FROM unnest(words)));
END
$$;

-- Matches the keys of a building's text in which every one of words begins a word.
CREATE FUNCTION to_search_key_query(building uuid, words tsvector) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
    FROM unnest(public.to_search_keys(building, words))
  );
END
$$;

-- With fastupdate, every search would also read the pending entries of all buildings.
CREATE INDEX ON reports USING gin (to_search_keys(building_id, search_vector)) WITH (fastupdate = off);

-- With the filter columns, a list reads table rows only for the page that it returns.
DROP INDEX reports_building_id_priority_created_at_id_idx;
CREATE INDEX ON reports (building_id, priority, created_at, id) INCLUDE (status, urgent, assignee_id);
