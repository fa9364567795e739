import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { matchAllergies } from "./allergies.js";
import { allergyLabels } from "./allergyLabels.js";
import { isSameDrug } from "./drugs/substances.js";

const verdict = (allergy, medication) => {
  const { blocking, related } = matchAllergies(
    [allergy],
    medication.name ? medication : { name: medication },
  );
  if (blocking.length > 0) return "block";
  return related.length > 0 ? "caution" : "pass";
};

/** Each line is `allergy > medication`. */
const expectAll = (expected, table) => {
  const lines = table.trim().split(/\s*\n\s*/);
  assert.deepEqual(
    lines.filter((line) => verdict(...line.split(" > ")) !== expected),
    [],
  );
};

test("the same drug, a named class, the penicillins and the heparins block", () =>
  expectAll(
    "block",
    `
    penicillin > Penicillin
    PCN > Amoxicillin
    P.C.N. > Amoxicillin
    Penicillins (rash) > amoxicillin 500mg
    Augmentin > Amoxicillin
    PENICILIN-anaphylaxis > Piperacillin-Tazobactam
    Pen > Amoxicillin
    pip/tazo > Amoxicillin
    amp-sulb > Amoxicillin
    PCN > Pip/Tazo 4.5 g
    PCN > Amp / Sulbactam
    latex/PCN/sulfa > Amoxicillin
    clinda > Clindamycin
    azithro > Azithromycin
    amoxycillin > Zosyn
    Co amoxiclav > Flucloxacillin
    Ampicillin > Bicillin L-A
    β-lactams > Meropenem
    NKDA except penicillin > Ampicillin
    Heparin (HIT) > Enoxaparin sodium
    HIT > Heparin
    Clexane > Heparin Sodium
    Sulfa drugs > Bactrim DS
    sulphonamides > Co-trimoxazole
    NSAIDs > Ketorolac Tromethamine
    Non-steroidal anti-inflammatories > Ibuprofen
    ACE-I > Lisinopril
    Opiates > HYDROmorphone
    Cephalosporins > cefTRIAXone
    Keflex > Cefalexin
    Tetracyclines > Doxycycline Hyclate
    Statins > Fluvastatin Sodium
    Morphine hydrochloride > Morphine Sulfate
    Paracetamol > Percocet
    Codeine > Tylenol #3
    ASA > Aspirin
    Latex, codeine > Codeine phosphate
    Does not tolerate codeine > Codeine
    Codeine (tolerates morphine), penicillin > Amoxicillin
    Tolerates cefazolin but penicillin causes hives > Amoxicillin
    Codeine - tolerates morphine, allergic to penicillin > Amoxicillin
    Zorbitex (felt very odd) > ZORBITEX sodium 5 mg
    Zorbi tex > Zorbitex
    Felt odd after zorbitex > Zorbitex
    Iodine > Povidone-iodine
    Vitamin K > Vitamin K1
    Potassium > Potassium chloride
    Calcium gluconate > Calcium Gluconate 10%
    Insulin > Insulin lispro
    Пенициллин > пенициллин`,
  ));

test("another drug of the class, or a related class, is a caution", () =>
  expectAll(
    "caution",
    `
    Codeine > Fentanyl Citrate Preservative Free
    Codeine > Dihydrocodeine
    Penicillin > Cefazolin
    Ceftriaxone > Amoxicillin
    Cefazolin > Ceftriaxone
    PCN > Meropenem
    Aspirin > Ibuprofen
    Lisinopril (cough) > Losartan potassium
    Ofloxacin > Ciprofloxacin
    Tetracycline > Doxycycline
    Insulin glargine > Insulin lispro
    Codeine (tolerates morphine) > Morphine
    Penicillin, treated with diphenhydramine > Diphenhydramine`,
  ));

test("look-alikes, salts and reactions pass", () =>
  expectAll(
    "pass",
    `
    Sulfa > Morphine sulfate
    sulpha > Ferrous sulphate
    Sulfites > Sulfamethoxazole
    Morphine sulfate > Magnesium sulfate
    Statins > Nystatin
    Penicillin > Penicillamine
    Penicillin > Insulin pen
    Morphine > Apomorphine
    hydrALAZINE > hydrOXYzine
    Erythromycin > Vancomycin
    Heparin > Fondaparinux
    Heparin > Heparin-free saline flush
    Omeprazole > Aripiprazole
    Losartan potassium > Potassium chloride
    Potassium > Losartan potassium
    Potassium chloride > Sodium chloride
    Spironolactone (high potassium) > Potassium chloride
    Penicillin as a child > Aspirin
    Penicillin (rash, April 2019) > Lisinopril
    Nitroglycerin (cephalgia) > Cefazolin
    Vitamin K > Vitamin D
    Folic acid > Tranexamic acid
    Egg white > White soft paraffin
    Sulfa antibiotics > Amoxicillin antibiotic
    Codeine (dry mouth) > Nystatin mouth wash
    Codeine (skin rash) > Chlorhexidine skin cleanser
    NKDA > Amoxicillin`,
  ));

test("an admin's ingredients and classes count", () => {
  assert.equal(
    verdict("PCN", { name: "Brandex", ingredients: ["amoxicillin"] }),
    "block",
  );
  assert.equal(
    verdict("Amoxicillin", { name: "Brandex", classes: ["Penicillins"] }),
    "block",
  );
  assert.equal(
    verdict("Triptan (chest pain)", { name: "Imigran", classes: ["Triptans"] }),
    "block",
  );
  assert.equal(
    verdict("Eggs", {
      name: "Propofol",
      ingredients: ["propofol", "egg lecithin"],
    }),
    "block",
  );
  assert.equal(
    verdict("Zorbitex causes wobbles", {
      name: "Brandex",
      ingredients: ["zorbitex"],
    }),
    "block",
  );
  assert.equal(
    verdict("Codeine", { name: "Brandex", classes: ["Opioids"] }),
    "caution",
  );
  assert.equal(
    verdict("Codeine", { name: "Brandex", classes: ["Triptans"] }),
    "pass",
  );
});

test("any drug blocks on its own name, in any case and with any reaction", () => {
  const reaction = fc.constantFrom(
    "",
    " (rash)",
    " - hives",
    ": anaphylaxis 2019",
    " allergy",
  );
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{6,14}$/),
      reaction,
      (name, after) =>
        verdict(
          ` ${name.toUpperCase()}${after}`,
          `${name} hydrochloride 5 mg`,
        ) === "block",
    ),
    { seed: 11 },
  );
});

test("labels say what is unknown", () => {
  const kinds = (allergies) =>
    allergyLabels(allergies)
      .map(({ kind }) => kind)
      .join();
  assert.equal(allergyLabels([])[0].text, "Allergies not recorded");
  assert.equal(allergyLabels(["n.k.d.a"])[0].text, "No known drug allergies");
  assert.equal(
    allergyLabels(["Latex"])[0].text,
    "Allergy: Latex (not checked automatically)",
  );
  assert.equal(
    kinds(["NKDA", "PCN (felt odd)", "Codeine, nausea"]),
    "allergy,allergy",
  );
  assert.equal(
    kinds(["Penicillin, zorbitex", "Unknown"]),
    "unchecked,unchecked",
  );
});

test("the same drug is known under other names and strengths", () => {
  const same = (one, other) =>
    isSameDrug({ id: 1, name: one }, { id: 2, name: other });
  assert.ok(
    same("Tylenol", "Oxycodone/acetaminophen") &&
      same("Zorbitex 5 mg tablet", "Zorbitex 10mg"),
  );
  assert.ok(same("Metoprolol tartrate", "Metoprolol succinate ER"));
  assert.ok(
    !same("Insulin glargine", "Insulin lispro") &&
      !same("Vitamin D", "Vitamin K"),
  );
  assert.ok(
    !same("Potassium chloride", "Sodium chloride") &&
      !same("Cefazolin in dextrose", "Dextrose"),
  );
});
