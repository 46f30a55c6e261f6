export const MACHINE = `
  (robot*|*robot|*robots|bot|bots|chatbot*|belbot*|spraakbot*|voicebot*|ai*|a.i|a i|computer*|
    *computer|*computers|machine*|automaat*|automaten|*automatis*|kunstmatig*|digita*|virtue*|
    algoritme*|software|programma|apparaat|apparaten|bandje|bandjes|chatgpt|siri|alexa|blikken _|
    blik|nepstem*|nepmens*|nep (stem|mens|persoon)|broodrooster|(zon|dit|dat|een) ding|systeem $|
    technologie|artificie*|taalmodel*|rekenmachine*|sprekende klok|(met|tegen|aan) een (app|
    script|server|toestel)|spraakassistent*)`;

export const STAFF = `
  (medewerk*|recruiter*|intercedent*|consulent*|consultant*|adviseur*|collega*|contactpersoon|
    manager|leidinggevende|baas|chef|planner|telefonist*|receptie|accountmanager|personeel*|
    werknemer|operator|coordinator|teamleider|bediende|verantwoordelijke)`;

export const HUMAN = `
  (mens|mensen|persoon|personen|iemand|dame|man|vrouw|(een|die|de|met) (mevrouw|meneer)|degene|
    ${STAFF}|(dat|het) meisje|die (jongen|juffrouw|madam))`;

export const YOU = '(je|jij|u)';

export const RELATIVE = `
  (vrouw|man|partner|moeder|vader|zoon|dochter|broer*|zus*|vriend|vriendin|huisgeno*|collega|baas|
    buur*|oom|tante|neef|nicht|oma|opa|echtgeno*|assistent*|secretaresse|ex|*broer|*zus|
    naamgenoot|voorganger|verloofde|schoon*|mama|papa)`;
