DROP TABLE road_ways;
DROP TABLE road_regions;
