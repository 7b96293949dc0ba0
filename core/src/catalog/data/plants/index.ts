import type { PlantRecord } from '../schema';
import { fromAbies } from './from-abies';
import { fromAechmea } from './from-aechmea';
import { fromAllium } from './from-allium';
import { fromAmbrosia } from './from-ambrosia';
import { fromAralia } from './from-aralia';
import { fromAstragalus } from './from-astragalus';
import { fromBorago } from './from-borago';
import { fromCalendula } from './from-calendula';
import { fromCatharanthus } from './from-catharanthus';
import { fromChenopodium } from './from-chenopodium';
import { fromCitrus } from './from-citrus';
import { fromColeus } from './from-coleus';
import { fromCrassula } from './from-crassula';
import { fromCucurbita } from './from-cucurbita';
import { fromDaphne } from './from-daphne';
import { fromDigitalis } from './from-digitalis';
import { fromDracaena } from './from-dracaena';
import { fromEcheveria } from './from-echeveria';
import { fromEpiscia } from './from-episcia';
import { fromEuphorbia } from './from-euphorbia';
import { fromFicus } from './from-ficus';
import { fromGerbera } from './from-gerbera';
import { fromHaworthia } from './from-haworthia';
import { fromHeracleum } from './from-heracleum';
import { fromHypoestes } from './from-hypoestes';
import { fromKalanchoe } from './from-kalanchoe';
import { fromLathyrus } from './from-lathyrus';
import { fromLilium } from './from-lilium';
import { fromMacadamia } from './from-macadamia';
import { fromMonstera } from './from-monstera';
import { fromNephrolepis } from './from-nephrolepis';
import { fromOxalis } from './from-oxalis';
import { fromPeperomia } from './from-peperomia';
import { fromPhilodendron } from './from-philodendron';
import { fromPilea } from './from-pilea';
import { fromPrimula } from './from-primula';
import { fromRhapis } from './from-rhapis';
import { fromSalvia } from './from-salvia';
import { fromSmilax } from './from-smilax';
import { fromSpathiphyllum } from './from-spathiphyllum';
import { fromTaxus } from './from-taxus';
import { fromTradescantia } from './from-tradescantia';
import { fromYucca } from './from-yucca';

/**
 * In alphabetical order; each file is named after its first genus. The records sit inside functions so that
 * importing the catalogue builds none of them.
 */
export const plantRecords = (): PlantRecord[] =>
  [
    fromAbies,
    fromAechmea,
    fromAllium,
    fromAmbrosia,
    fromAralia,
    fromAstragalus,
    fromBorago,
    fromCalendula,
    fromCatharanthus,
    fromChenopodium,
    fromCitrus,
    fromColeus,
    fromCrassula,
    fromCucurbita,
    fromDaphne,
    fromDigitalis,
    fromDracaena,
    fromEcheveria,
    fromEpiscia,
    fromEuphorbia,
    fromFicus,
    fromGerbera,
    fromHaworthia,
    fromHeracleum,
    fromHypoestes,
    fromKalanchoe,
    fromLathyrus,
    fromLilium,
    fromMacadamia,
    fromMonstera,
    fromNephrolepis,
    fromOxalis,
    fromPeperomia,
    fromPhilodendron,
    fromPilea,
    fromPrimula,
    fromRhapis,
    fromSalvia,
    fromSmilax,
    fromSpathiphyllum,
    fromTaxus,
    fromTradescantia,
    fromYucca,
  ].flatMap((part) => part());
