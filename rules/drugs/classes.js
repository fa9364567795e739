/**
 * A starter table of common inpatient drug classes, with US and international names.
 * It is model-labelled: a pharmacist must review it before clinical use.
 *
 * `names` name the class. `members` lists ingredients, each followed by its other names.
 * `stem` catches members that are not listed. `crossReacts` blocks every member for an
 * allergy to any one; `related` classes only raise a caution.
 */
export const DRUG_CLASSES = {
  penicillins: {
    names:
      "penicillin, pcn, pnc, aminopenicillin, penicillan, penecillin, penicilina, beta lactam, b lactam",
    stem: /cilin$/,
    crossReacts: true,
    related: ["cephalosporins", "carbapenems"],
    members: `amoxicillin, amox, amoxil, trimox, moxatag, larotid, wymox, polymox; ampicillin, ampi, principen, omnipen, penbritin;
      benzylpenicillin, penicillin g, pen g, bicillin, pfizerpen, crystapen, benpen, permapen;
      phenoxymethylpenicillin, penicillin v, penicillin vk, pen v, pen vk, pen vee, veetids, pentids, betapen;
      flucloxacillin, floxacillin, fluclox, floxapen; dicloxacillin, diclox, dynapen, dycill; cloxacillin, clox;
      nafcillin, unipen, nallpen; oxacillin, bactocill; piperacillin, pipracil; ticarcillin, ticar;
      carbenicillin, geocillin; pivmecillinam, mecillinam, amdinocillin, selexid, pivya; temocillin`,
  },
  cephalosporins: {
    names: "cephalosporin, ceph, beta lactam, b lactam",
    // Not "cephalgia" or "cephalic", which describe reactions.
    stem: /^cef(?!alg|alalg|alic)[a-z]{4,}$/,
    related: ["carbapenems"],
    members: `cephalexin, keflex, keftab, ceporex; cefazolin, ancef, kefzol; cefadroxil, duricef; cefradine, velosef;
      cefaclor, ceclor, distaclor; cefuroxime, ceftin, zinacef, zinnat, kefurox; cefoxitin, mefoxin; cefotetan, cefotan;
      cefprozil, cefzil; cefdinir, omnicef; cefixime, suprax; cefpodoxime, vantin; ceftriaxone, rocephin;
      cefotaxime, claforan; ceftazidime, fortaz, fortum, tazicef, tazidime; cefepime, maxipime;
      ceftaroline, teflaro, zinforo; ceftolozane; cefiderocol, fetroja; loracarbef; moxalactam, latamoxef`,
  },
  carbapenems: {
    names: "carbapenem, beta lactam, b lactam",
    stem: /penem$/,
    members:
      "meropenem, merrem, meronem, vabomere; imipenem, primaxin, recarbrio; ertapenem, invanz; doripenem, doribax",
  },
  monobactams: {
    names: "monobactam, beta lactam, b lactam",
    members: "aztreonam, azactam",
  },
  "sulfonamide antibiotics": {
    names: "sulfa, sulfonamide",
    stem: /^sulfa(?!t$)[a-z]{5,}$/,
    members: `sulfamethoxazole, smx, smz, gantanol; sulfadiazine, silvadene, flamazine, ssd, thermazene; sulfacetamide, bleph, klaron, blephamide;
      sulfasalazine, azulfidine, salazopyrin; sulfisoxazole, gantrisin; sulfadoxine, fansidar; mafenide, sulfamylon`,
  },
  macrolides: {
    names: "macrolide",
    stem: /thromicin$/,
    members: `azithromycin, azithro, zithromax, z pak, z pack, zmax, azasite; clarithromycin, biaxin, klacid, klaricid;
      erythromycin, erythro, erythrocin, ery tab, eryped, e mycin, ilosone, eryc, ilotycin; fidaxomicin, dificid; spiramycin`,
  },
  fluoroquinolones: {
    names: "fluoroquinolone, quinolone",
    stem: /floxacin$/,
    members: `ciprofloxacin, cipro, ciproxin, ciloxan, ciprodex; levofloxacin, levaquin, tavanic; moxifloxacin, avelox, vigamox, moxeza;
      ofloxacin, floxin, tarivid, ocuflox; norfloxacin, noroxin; delafloxacin, baxdela; gemifloxacin, factive; enoxacin`,
  },
  tetracyclines: {
    names: "tetracyclines",
    stem: /ciclin$/,
    members: `tetracycline, sumycin, achromycin; doxycycline, doxy, vibramycin, doryx, monodox, oracea;
      minocycline, minocin, solodyn, dynacin; tigecycline, tygacil; oxytetracycline, terramycin; omadacycline, nuzyra`,
  },
  aminoglycosides: {
    names: "aminoglycoside",
    members: `gentamicin, gent, garamycin, cidomycin; tobramycin, tobra, tobi, tobrex, tobradex, bethkis, nebcin; amikacin, amikin;
      neomycin, neosporin, cortisporin, maxitrol; streptomycin; kanamycin; netilmicin; paromomycin; plazomicin, zemdri`,
  },
  glycopeptides: {
    names: "glycopeptide",
    members:
      "vancomycin, vanc, vanco, vancocin; teicoplanin, targocid; telavancin; dalbavancin; oritavancin",
  },
  nitroimidazoles: {
    names: "nitroimidazole",
    members: "metronidazole, flagyl; tinidazole",
  },
  "azole antifungals": {
    names: "azole, azole antifungal",
    stem: /conazol$/,
    members:
      "fluconazole, diflucan; voriconazole, vfend; itraconazole, sporanox; clotrimazole, canesten",
  },
  heparins: {
    names: "heparins, lmwh, low molecular weight heparin",
    stem: /parin$/,
    crossReacts: true,
    members: `heparin, ufh, hep lock, hepsal, calciparine; enoxaparin, lovenox, clexane, inhixa; dalteparin, fragmin;
      tinzaparin, innohep; nadroparin, fraxiparine`,
  },
  "factor Xa inhibitors": {
    names: "factor xa inhibitor",
    stem: /xaban$/,
    members:
      "apixaban, eliquis; rivaroxaban, xarelto; edoxaban, savaysa, lixiana",
  },
  NSAIDs: {
    names:
      "nsaid, non steroidal, non steroidal anti inflammatory, anti inflammatory, anti inflammatories",
    stem: /(profen|coxib|oxicam|fenac)$/,
    members: `aspirin, asa, acetylsalicylic, ecotrin, disprin, vazalore, durlaza, fiorinal, aggrenox; ibuprofen, advil, motrin, nurofen, brufen, caldolor, nuprin, duexis, ibu;
      naproxen, aleve, naprosyn, anaprox, vimovo, naprelan, treximet; ketorolac, toradol, acular, sprix;
      diclofenac, voltaren, voltarol, cataflam, arthrotec, cambia, flector, pennsaid, zipsor; indomethacin, indometacin, indocin; meloxicam, mobic;
      celecoxib, celebrex; etoricoxib, arcoxia; parecoxib, dynastat; piroxicam, feldene; etodolac, lodine;
      nabumetone, relafen; ketoprofen, orudis; sulindac, clinoril; diflunisal, dolobid; oxaprozin, daypro;
      mefenamic, ponstel, ponstan; meclofenamate; tolmetin; salsalate`,
  },
  opioids: {
    names: "opioid, opiate, opiod, narcotic",
    stem: /(fentanil|codon|morfon)$/,
    members: `morphine, mso4, ms contin, mst, oramorph, kadian, duramorph, roxanol, sevredol, zomorph, avinza, embeda, infumorph, astramorph; codeine;
      dihydrocodeine; diamorphine; hydromorphone, dilaudid, exalgo, palladone; oxymorphone, opana;
      oxycodone, oxycontin, roxicodone, oxynorm, endone, xtampza, targin, targiniq, oxaydo; hydrocodone, hysingla, zohydro, hycodan, tussionex;
      fentanyl, duragesic, durogesic, sublimaze, actiq, fentora, abstral, subsys, lazanda; remifentanil, ultiva;
      methadone, dolophine, physeptone; meperidine, pethidine, demerol; tramadol, ultram, zydol, tramal, conzip;
      tapentadol, nucynta, palexia; buprenorphine, subutex, butrans, belbuca, temgesic, suboxone, sublocade, zubsolv;
      nalbuphine, nubain; butorphanol, stadol; pentazocine, talwin; levorphanol; propoxyphene, darvon`,
  },
  "ACE inhibitors": {
    names: "ace inhibitor, acei, angiotensin converting enzyme inhibitor",
    stem: /[a-z]{3}pril$/,
    related: ["angiotensin receptor blockers"],
    members: `lisinopril, prinivil, zestril, qbrelis; enalapril, enalaprilat, vasotec, innovace, epaned, vaseretic; ramipril, altace, tritace;
      captopril, capoten; benazepril, lotensin; perindopril, coversyl, aceon; quinapril, accupril, accuretic;
      fosinopril, monopril; trandolapril, mavik; moexipril, univasc`,
  },
  "angiotensin receptor blockers": {
    names: "arb, sartan, angiotensin receptor blocker",
    stem: /sartan$/,
    members: `losartan, cozaar; valsartan, diovan, entresto; candesartan, atacand; irbesartan, avapro;
      olmesartan, benicar; telmisartan, micardis`,
  },
  "beta blockers": {
    names: "beta blocker, b blocker",
    stem: /(?<!stanoz)olol$/,
    members: `metoprolol, lopressor, toprol, betaloc; atenolol, tenormin; bisoprolol, cardicor; propranolol, inderal;
      carvedilol, coreg; labetalol, trandate; sotalol, betapace`,
  },
  "calcium channel blockers": {
    names: "calcium channel blocker, ccb",
    stem: /dipin$/,
    members:
      "amlodipine, norvasc, istin; nifedipine, procardia, adalat; diltiazem, cardizem; verapamil, calan",
  },
  statins: {
    names: "statin, hmg coa reductase inhibitor",
    stem: /vastatin$/,
    members: `atorvastatin, lipitor; simvastatin, zocor, vytorin; rosuvastatin, crestor; pravastatin, pravachol;
      lovastatin, mevacor, altoprev; fluvastatin, lescol; pitavastatin, livalo`,
  },
  "loop diuretics": {
    names: "loop diuretic",
    members:
      "furosemide, frusemide, lasix; bumetanide, bumex, burinex; torsemide, torasemide, demadex",
  },
  thiazides: {
    names: "thiazide",
    stem: /thiazid$/,
    members:
      "hydrochlorothiazide, hctz; chlorthalidone, chlortalidone; indapamide; metolazone",
  },
  benzodiazepines: {
    names: "benzodiazepine, benzo",
    stem: /(azepam|azolam)$/,
    members: `lorazepam, ativan; diazepam, valium; midazolam, versed, hypnovel; alprazolam, xanax;
      clonazepam, klonopin, rivotril; temazepam, restoril; chlordiazepoxide, librium; clobazam`,
  },
  "aromatic anticonvulsants": {
    names: "aromatic anticonvulsant",
    members:
      "phenytoin, fosphenytoin, dilantin, epanutin; carbamazepine, tegretol; oxcarbazepine, trileptal; phenobarbital, phenobarbitone",
  },
  phenothiazines: {
    names: "phenothiazine",
    members:
      "promethazine, phenergan; prochlorperazine, compazine, stemetil; chlorpromazine, thorazine, largactil",
  },
  "amide local anaesthetics": {
    names:
      "amide anesthetic, amide anaesthetic, local anesthetic, local anaesthetic",
    members:
      "lidocaine, lignocaine, xylocaine, lidoderm; bupivacaine, marcaine; ropivacaine, naropin; prilocaine; mepivacaine",
  },
  corticosteroids: {
    names: "corticosteroid, steroid, glucocorticoid",
    members: `prednisone, deltasone; prednisolone; methylprednisolone, medrol, solu medrol; dexamethasone, decadron;
      hydrocortisone, solu cortef; betamethasone; triamcinolone, kenalog; budesonide`,
  },
  "proton pump inhibitors": {
    names: "ppi, proton pump inhibitor",
    stem: /(?<!pi)prazol$/,
    members:
      "omeprazole, prilosec, losec; esomeprazole, nexium; pantoprazole, protonix; lansoprazole, prevacid",
  },
  insulins: {
    names: "insulin",
    members: `insulin glargine, glargine, lantus, basaglar, toujeo, semglee; insulin lispro, lispro, humalog, admelog;
      insulin aspart, aspart, novolog, novorapid, fiasp; insulin detemir, detemir, levemir;
      insulin degludec, degludec, tresiba; insulin glulisine, glulisine, apidra;
      regular insulin, insulin regular, actrapid, humulin r, novolin r;
      isophane insulin, insulin isophane, nph, nph insulin, insulin nph, insulatard, humulin n, novolin n`,
  },
  "iodinated contrast": {
    names: "iodinated contrast, contrast, contrast dye, contrast media, iv dye",
    members:
      "iohexol, omnipaque; iodixanol, visipaque; iopamidol, isovue; diatrizoate, gastrografin",
  },
};

/** Ingredients with no class here, each followed by its other names. */
export const OTHER_DRUGS = `acetaminophen, paracetamol, apap, tylenol, panadol, calpol, ofirmev;
  clavulanate, clavulanic; sulbactam; tazobactam; avibactam; trimethoprim, tmp; clindamycin, clinda, cleocin, dalacin;
  nitrofurantoin, macrobid, macrodantin; linezolid, zyvox; daptomycin, cubicin; rifampin, rifampicin;
  acyclovir, zovirax; nystatin; warfarin, coumadin, jantoven; fondaparinux, arixtra; clopidogrel, plavix;
  digoxin, lanoxin; amiodarone, cordarone, pacerone; hydralazine, apresoline; hydroxyzine, atarax, vistaril;
  nitroglycerin, glyceryl trinitrate, gtn, ntg; spironolactone, aldactone; epinephrine, adrenaline;
  norepinephrine, noradrenaline, levophed; albuterol, salbutamol, ventolin; metformin, glucophage;
  levothyroxine, synthroid, euthyrox; ondansetron, zofran; metoclopramide, reglan, maxolon; haloperidol, haldol;
  diphenhydramine, benadryl; gabapentin, neurontin; pregabalin, lyrica; levetiracetam, keppra;
  lamotrigine, lamictal; valproate, valproic, divalproex, depakote, epilim; allopurinol, zyloprim;
  mesalamine, mesalazine, 5 asa; propofol, diprivan; succinylcholine, suxamethonium; chlorhexidine;
  naloxone, narcan; potassium chloride, kcl, klor con, k dur, sando k; magnesium sulfate, mgso4`;

/** Names of products with several ingredients. */
export const COMBINATIONS = {
  "augmentin, co amoxiclav, amoxiclav, clavulin": [
    "amoxicillin",
    "clavulanate",
  ],
  "unasyn, amp sulbactam, amp sulb, amp sul": ["ampicillin", "sulbactam"],
  "zosyn, tazocin, pip tazo, pip taz, pip tazobactam": [
    "piperacillin",
    "tazobactam",
  ],
  timentin: ["ticarcillin", "clavulanate"],
  "co fluampicil": ["flucloxacillin", "ampicillin"],
  prevpac: ["amoxicillin", "clarithromycin", "lansoprazole"],
  "avycaz, zavicefta": ["ceftazidime", "avibactam"],
  zerbaxa: ["ceftolozane", "tazobactam"],
  "bactrim, septra, septrin, cotrim, sulfatrim, co trimoxazole": [
    "sulfamethoxazole",
    "trimethoprim",
  ],
  "percocet, endocet, roxicet, tylox": ["oxycodone", "acetaminophen"],
  percodan: ["oxycodone", "aspirin"],
  "vicodin, norco, lortab, lorcet": ["hydrocodone", "acetaminophen"],
  vicoprofen: ["hydrocodone", "ibuprofen"],
  "co codamol, tylenol 3, tylenol no 3, solpadol, panadeine": [
    "codeine",
    "acetaminophen",
  ],
  "co dydramol": ["dihydrocodeine", "acetaminophen"],
  "ultracet, tramacet": ["tramadol", "acetaminophen"],
  darvocet: ["propoxyphene", "acetaminophen"],
  excedrin: ["aspirin", "acetaminophen"],
  "zestoretic, prinzide": ["lisinopril", "hydrochlorothiazide"],
  hyzaar: ["losartan", "hydrochlorothiazide"],
  lotrel: ["benazepril", "amlodipine"],
  caduet: ["atorvastatin", "amlodipine"],
};
