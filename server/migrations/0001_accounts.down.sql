DROP TABLE sign_in_events, sign_in_codes, subscriptions, users;
