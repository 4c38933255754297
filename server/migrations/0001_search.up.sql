CREATE EXTENSION IF NOT EXISTS unaccent;

-- The words of content, in lower case and without accents.
CREATE FUNCTION to_search_vector(content text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT to_tsvector(
    'simple',
    regexp_replace(public.unaccent('public.unaccent', content), '[[:punct:]]', ' ', 'g')
  )
$$;

-- Matches a vector in which every word of terms begins a word. NULL when terms has no word.
CREATE FUNCTION to_search_query(terms text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
  FROM unnest(public.to_search_vector(terms))
$$;
