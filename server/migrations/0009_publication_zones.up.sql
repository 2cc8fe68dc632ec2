-- The number of privacy zones that the owner had when the copy was last trimmed. A zone is never deleted, so a lower
-- number than the present one marks a copy that can pass through a newer zone.
ALTER TABLE publications ADD COLUMN zone_count integer NOT NULL DEFAULT 0;
