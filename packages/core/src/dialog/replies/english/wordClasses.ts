export const MACHINE = `
  (robot*|robo*|bot|bots|*bot|*bots|ai|a.i|a i|ais|computer*|machine*|automat*|artificial*|
    digital*|virtual*|algorithm*|software|program|programme|android*|droid*|cyborg*|synthetic|
    chatgpt|siri|alexa|skynet|terminator|toaster|tin can|clanker*|fake (voice|person|people|
    human*)|recorded (voice|message*)|(to|with|not|are|just|than|of) a recording|technology|
    gadget*|contraption*|calculator*|appliance|autodial*|language model*|(with|to|from) (this
    thing|an app|a script|a server)|(lines|bunch|piece) of code|voice assistant*)`;

export const STAFF = `
  (recruiter*|consultant*|advisor*|adviser*|operator|representative*|rep|agent|supervisor|manager|
    colleague*|coworker*|employee*|staff|receptionist|coordinator|planner|boss)`;

export const HUMAN = `
  (human*|person|people|someone|somebody|anyone|anybody|man|woman|lady|guy|bloke|girl|whoever*|
    ${STAFF}|one of (the|your) team|grownup|adult)`;

export const RELATIVE = `
  (wife|husband|partner|mother|mum|mom|father|dad|son|daughter|brother|sister|friend|flatmate|
    roommate|housemate|girlfriend|boyfriend|colleague|boss|neighbour|neighbor|aunt|uncle|cousin|
    grand*|assistant|secretary|ex|twin|namesake|niece|nephew|missus|fiance*|lodger|tenant|
    landlord|predecessor|carer)`;
