# The other files refer to users by name.
password: nightpin-demo

logins:
  - { name: Mara K., email: member@nightpin.test }
  - { name: Tomasz W., email: manager@nightpin.test }
  - { name: Robin S., email: moderator@nightpin.test }

# Adds and approves the clubs, and makes every other decision.
moderator: Robin S.

# They write the ratings and take the photos. Those listed first are the most active.
regulars:
  - Jonas
  - Aylin
  - Theo B.
  - Noor
  - Kasia
  - Luca M.
  - Femke
  - Dario
  - Yuki
  - Sasha
  - Inês
  - Malik
  - Greta
  - Oskar
  - Priya
  - Nico R.
  - Zoë
  - Emre
  - Camille
  - Mateo
  - Hana
  - Finn
  - Amara
  - Levan
  - Sofía
  - Ji-woo
  - Ruben
  - Milica
  - Tariq
  - Elif
  - Bea
  - Callum
  - Thandi
  - Paulo
  - Wiebke
  - Ravi
  - Lotte
  - Andrés
  - Nok
  - Ezra
  - Chiara
  - Björn
  - Maximiliane von Hohenberg-Ost
  - bassface_88

# They do only what another file says.
others:
  - Nachtschicht Booking
  - VIP Tickets 24
  - Cheap Guestlist
  - Kevin T.
