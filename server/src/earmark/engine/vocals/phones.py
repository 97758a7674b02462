"""Classes of flite's phones."""

DIPHTHONGS = ("aw", "ay", "ey", "ow", "oy")
VOWELS = ("aa", "ae", "ah", "ao", "ax", "eh", "er", "ih", "iy", "uh", "uw", *DIPHTHONGS)
SONORANTS = ("l", "m", "n", "ng", "r", "w", "y", *VOWELS)
