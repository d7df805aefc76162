# The regulars' rating texts, by stars. A club uses each at most once; further ratings have no text.
ratings:
  5:
    - Best sound system in the city. The queue moves fast before one.
    - Went in for an hour and came out in daylight. No regrets.
    - You feel the bass in your ribs and can still talk to the person next to you. Whoever tuned this room deserves a medal.
    - Nobody filming, everybody dancing.
    - Came alone on my first night in town and left with five new friends.
    - The residents are better than most headliners. Don't bother checking the line-up, just go.
    - Free water at the bar and staff who really look out for people. My friend felt faint and they were with her in seconds.
    - That closing set. I'm still trying to find the last track 🔊
    - My third visit this year and it hasn't missed once.
    - The lights are a show of their own. Stand at the back for ten minutes and just watch.
    - Relaxed door, lovely crowd, room to move even at peak time.
    - Unfassbar gute Nacht. Wir kommen wieder!
    - I brought my sister, who says she hates clubs. We had to drag her out at closing.
    - Worth every minute of the queue.
    - Felt safe the whole night, which I can't say about many clubs.
    - Front left by the speaker is the spot. Bring earplugs and comfortable shoes.
    - Small enough to feel like a house party, big enough to lose your friends for a while.
    - They let DJs play long sets here and it makes all the difference. The night builds slowly, and by the last hour the whole room is moving as one.
    - 🖤🖤🖤
    - A local sent us here instead of the big names. Best tip of the trip.
    - Fair prices, quick bar, and the cloakroom took two minutes.
    - Every age and every style on one floor, and everyone gets along.
    - Qué noche. El sonido es una locura.
    - Celebrated my thirtieth here and wouldn't change a thing.
    - Get there early for the warm-up. It was the best set of the night.
    - This is the one I take visitors to.
  4:
    - Friendly door, great second floor. Bring cash for the cloakroom.
    - Brilliant music, but it gets very warm after two.
    - Great crowd and a proper sound system. One star off for the toilet queue.
    - Solid every time. It doesn't fill up until late, so don't rush dinner.
    - Drinks are on the pricey side, the bookings make up for it.
    - Waited 40 minutes, forgot about it after five.
    - The small room is where the fun is.
    - Really good night. Could use a few more seats for when your legs give up.
    - Better on Fridays than Saturdays. More locals, more space.
    - Lovely staff and good lights. The bass gets a bit muddy near the bar.
    - Easy to get home from, which counts for a lot at five in the morning.
    - Not the biggest club, but they use the space well.
    - Gute Musik, nette Leute, etwas zu voll.
    - Buy a ticket in advance and you walk straight in.
    - The entrance is easy to miss. Look for the bikes and the one red lamp.
    - Took a while to get going, then it was excellent.
  3:
    - Depends a lot on who's playing. I've had one great night here and one flat one.
    - Good music, but so packed that dancing was mostly swaying.
    - Fine if you're nearby. I wouldn't cross town for it.
    - Nice room, slow bar. Twenty minutes for two beers.
    - More people filming than dancing.
    - It used to be better. Still decent on a quiet night.
    - The DJ played it very safe. Fun with a group, though.
    - Entry is a bit steep for one floor.
  2:
    - An hour in the queue and half empty inside.
    - Loud rather than good. All treble, no bass.
    - If you haven't booked a table, you're in the way.
    - They lost my jacket and shrugged.
    - Oversold, with no air at all. We left after an hour.
    - Heard the same song three times.
  1:
    - Turned away with tickets in hand and no refund.
    - Rude security, and they charge for tap water.
    - The price at the door was double what they had advertised.
    - The headliner never showed up and nobody said a word.

# The caption of each file in photos/. A file that is not listed has none.
captions:
  club-01: The main floor at four in the morning
  club-02: When the lasers came on
  club-03: Under the mirrorball
  club-04: The light tunnel behind the booth
  club-05: It looks like it's raining light
  club-07: Hands up for the closing set
  club-08: Room two went green
  club-09: Last song, nobody leaving
  club-10: Indoor sunrise ☀️
  club-12: Peak time
  club-13: View from the back bar
  club-15: Golden hour, six hours late
  club-16: The new lights are something else
  club-18: Just before the drop
  club-20: Red room
  club-21: Disco never left
  club-22: Pink o'clock
  club-23: Sparks over the dance floor
