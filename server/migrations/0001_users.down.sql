DROP TABLE sign_in_attempts, sign_in_codes, sessions, users;
