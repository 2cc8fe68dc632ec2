ALTER TABLE publications DROP COLUMN zone_count;
