DROP TABLE decisions, events, claims, club_managers;
