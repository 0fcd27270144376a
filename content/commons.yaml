# Wikimedia Commons files for signs that have no picture. See docs/updates.md.
#
# A file whose SHA-1 is the one given here is used as it is. Any other, and the file `UA road sign <code>.svg`
# of a sign that is not listed, waits in the console until a member of staff has looked at it.
#
# The names and SHA-1s are those recorded by github.com/skifahrer/traffic-signs, which matches files to signs by
# the tables of Ukrainian Wikipedia. They were not compared with Commons itself.

- { code: '2.2', file: Ukraine road sign 2.2.svg }
- { code: '2.3', file: UA road sign 2.3.svg, sha1: f2b5ecb85b748cee6bb65a6c9c5d6f377ab599c7 }
- { code: '3.29', file: UA road sign 3.29-050.svg, sha1: b5d8c00c451477d0ffd03cdf5c2387187e8165c3 }
- { code: '3.34', file: UA road sign 3.34.svg, sha1: 1e516e2236ae04a318800f25c90ed214006230e6 }
- { code: '3.35', file: UA road sign 3.35.svg, sha1: 85ee752b56ef585214f7e08484ffb73517585eda }
