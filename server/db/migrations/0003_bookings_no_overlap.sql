ALTER TABLE bookings ADD CONSTRAINT bookings_no_overlap
  EXCLUDE USING gist (room_id WITH =, tstzrange("start", "end") WITH &&)
  WHERE (status = 'confirmed');
