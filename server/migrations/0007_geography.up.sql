CREATE TABLE hotspots (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sort_order  integer NOT NULL,
    -- The city's entry in the bundled table.
    geonames_id integer NOT NULL UNIQUE,
    city        text NOT NULL,
    country     text NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    -- The clubs that pass is_hotspot_club. The triggers below keep it, whatever writes a club.
    club_count  integer NOT NULL DEFAULT 0
);

INSERT INTO hotspots (sort_order, geonames_id, city, country, lat, lng) VALUES
    (1, 2950159, 'Berlin', 'DE', 52.52, 13.405),
    (2, 2516479, 'Ibiza', 'ES', 38.9088, 1.433),
    (3, 2643743, 'London', 'GB', 51.5085, -0.1257),
    (4, 2759794, 'Amsterdam', 'NL', 52.374, 4.8897),
    (5, 3128760, 'Barcelona', 'ES', 41.3874, 2.1686),
    (6, 2988507, 'Paris', 'FR', 48.8566, 2.3522),
    (7, 5128581, 'New York', 'US', 40.7143, -74.006),
    (8, 4164138, 'Miami', 'US', 25.7743, -80.1937),
    (9, 5506956, 'Las Vegas', 'US', 36.1147, -115.1728),
    (10, 3530597, 'Mexico City', 'MX', 19.4326, -99.1332),
    (11, 3448439, 'São Paulo', 'BR', -23.5505, -46.6333),
    (12, 3435910, 'Buenos Aires', 'AR', -34.6037, -58.3816),
    (13, 1850147, 'Tokyo', 'JP', 35.6895, 139.6917),
    (14, 1835848, 'Seoul', 'KR', 37.5665, 126.978),
    (15, 1609350, 'Bangkok', 'TH', 13.7563, 100.5018),
    (16, 611717, 'Tbilisi', 'GE', 41.6934, 44.8015),
    (17, 792680, 'Belgrade', 'RS', 44.8163, 20.4602),
    (18, 2267057, 'Lisbon', 'PT', 38.7139, -9.1394),
    (19, 257056, 'Mykonos', 'GR', 37.4453, 25.3287),
    (20, 3369157, 'Cape Town', 'ZA', -33.9249, 18.4241);

-- Approved and within 50 km. The latitude test spares most pairs the trigonometry.
CREATE FUNCTION is_hotspot_club(hotspot hotspots, status text, lat float8, lng float8) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT status = 'approved' AND abs(lat - hotspot.lat) < 0.5
       AND compute_distance_km(hotspot.lat, hotspot.lng, lat, lng) <= 50
$$;

UPDATE hotspots SET club_count = (
    SELECT count(*) FROM clubs WHERE is_hotspot_club(hotspots, clubs.status, clubs.lat, clubs.lng)
);

-- Per statement, so that an import does not rewrite a hotspot's row once for each club.
CREATE FUNCTION count_inserted_hotspot_clubs() RETURNS trigger
LANGUAGE plpgsql SET jit = off AS $$
BEGIN
    UPDATE hotspots SET club_count = club_count + additions.added_count
    FROM (
        SELECT hotspot.id, count(*) AS added_count
        FROM hotspots AS hotspot
        JOIN inserted_clubs AS club ON is_hotspot_club(hotspot, club.status, club.lat, club.lng)
        GROUP BY hotspot.id
    ) AS additions
    WHERE hotspots.id = additions.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER insert_hotspot_counts AFTER INSERT ON clubs REFERENCING NEW TABLE AS inserted_clubs
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_hotspot_clubs();

CREATE FUNCTION recount_hotspot_club() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE hotspots SET club_count = club_count + changes.difference
    FROM (
        -- NEW is NULL after a DELETE.
        SELECT id, (is_hotspot_club(hotspot, NEW.status, NEW.lat, NEW.lng) IS TRUE)::integer
                   - is_hotspot_club(hotspot, OLD.status, OLD.lat, OLD.lng)::integer AS difference
        FROM hotspots AS hotspot
    ) AS changes
    WHERE hotspots.id = changes.id AND changes.difference <> 0;
    RETURN NULL;
END
$$;
CREATE TRIGGER update_hotspot_counts AFTER UPDATE OF status, lat, lng ON clubs
FOR EACH ROW WHEN ((OLD.status, OLD.lat, OLD.lng) <> (NEW.status, NEW.lat, NEW.lng))
EXECUTE FUNCTION recount_hotspot_club();
CREATE TRIGGER delete_hotspot_counts AFTER DELETE ON clubs
FOR EACH ROW EXECUTE FUNCTION recount_hotspot_club();

-- Search by address

-- The first word that is not a number: 'wythe' in both '74 wythe avenue' and 'wythe avenue 74'. A street
-- type or an article is skipped if a word follows it, so 'rue de rivoli' and 'rivoli' have one key.
-- Normalisation can lengthen an address, so the key is truncated to fit an index entry.
CREATE FUNCTION extract_street_key(search_address text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
    SELECT left(substring(' ' || search_address FROM ' (?!(?:'
        'av|avenida|avenue|avinguda|boulevard|calle|carrer|paseo|passeig|piazza|place|plaza|quai|rua|rue|via|viale'
        '|da|de|del|della|des|di|do|du|el|la|las|le|los|the'
    ') [^0-9])([^ 0-9][^ ]*)'), 100)
$$;

-- With a short geohash, the clubs of one street and region share one deduplicated index entry.
CREATE INDEX clubs_street_idx ON clubs (extract_street_key(search_address) COLLATE "C", left(geohash, 3) COLLATE "C")
WHERE status = 'approved' AND search_address <> '';

-- Imports

-- The name and position that the last imported file gave a club. They let the next import recognise
-- the club without an OpenStreetMap id, after a person has renamed or moved it.
CREATE TABLE club_import_keys (
    club_id uuid PRIMARY KEY REFERENCES clubs ON DELETE CASCADE,
    name    text NOT NULL,
    lat     double precision NOT NULL,
    lng     double precision NOT NULL
);
