INSERT INTO amenities (kind)
VALUES ('gym'), ('sauna'), ('steam_bath'), ('rooftop_garden'), ('business_lounge'), ('lower_level');
