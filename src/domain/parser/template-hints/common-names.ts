/** The words of a text field's common values. A name has at least one of `nouns`. */
export interface NameWords {
	readonly nouns: string;
	readonly modifiers: string;
}

export const EXERCISE_NAMES: NameWords = {
	nouns: `
		squat bench deadlift press row curl dip lunge shrug snatch jerk thruster pullup chinup pushup situp
		pull_up chin_up push_up sit_up step_up pull_down pulldown pushdown face_pull power_clean hang_clean
		extension raise fly flye thrust crunch plank swing skullcrusher rdl ohp dl kniebeuge kniebeugen
		bankdrucken kreuzheben rudern klimmzuge sentadilla banca peso_muerto dominada remo
		developpe_couche souleve_de_terre traction
	`,
	modifiers: `
		front back overhead incline decline romanian sumo bulgarian split goblet hack box pause military
		barbell dumbbell db bb kettlebell kb cable machine smith seated standing bent_over close_grip trap_bar
		hammer preacher bicep tricep lateral lat leg calf chest shoulder hip push clean upright pendlay
		zercher jefferson cossack pistol sissy arnold larsen spoto meadows zottman landmine safety_bar
		deficit stiff_leg single_leg single_arm one_arm wide_grip snatch_grip reverse walking floor pin
		paused tempo banded weighted assisted jump concentration nordic hamstring rear_delt
	`,
};

export const BEAN_NAMES: NameWords = {
	nouns: `
		ethiopia ethiopian kenya kenyan colombia colombian brazil brazilian guatemala guatemalan rwanda
		burundi peru honduras costa_rica el_salvador nicaragua panama mexico sumatra yemen uganda tanzania
		yirgacheffe sidamo guji huila santos geisha gesha house_blend
	`,
	modifiers: 'natural washed honey aa ab peaberry supremo bourbon blend decaf',
};

export const DISH_NAMES: NameWords = {
	nouns: `
		chicken beef pork lamb turkey steak salmon tuna fish prawn shrimp tofu egg bacon sausage ham rice
		pasta spaghetti lasagne noodle ramen pizza burger sandwich wrap burrito taco sushi curry chilli
		stew soup salad omelette stir_fry risotto toast bagel croissant pancake porridge oat oatmeal
		granola muesli cereal yoghurt yogurt smoothie protein_shake protein_bar banana apple berry avocado
		potato chip fries bean lentil cheese cake bread
	`,
	modifiers: `
		roast grilled fried baked boiled scrambled poached greek caesar overnight veg veggie vegetable
		tomato mushroom broccoli pesto bolognese peanut_butter bowl
	`,
};

export const PLANT_NAMES: NameWords = {
	nouns: `
		monstera pothos philodendron ficus fern orchid cactus aloe calathea begonia snake_plant spider_plant
		peace_lily basil mint rosemary tomato chilli pepper sunflower avocado
	`,
	modifiers: 'deliciosa golden vera cherry boston',
};

export const MEDICINE_NAMES: NameWords = {
	nouns: `
		paracetamol acetaminophen ibuprofen aspirin naproxen codeine sumatriptan cetirizine loratadine
		omeprazole metformin amoxicillin levothyroxine sertraline melatonin magnesium vitamin_d vitamin_c
	`,
	modifiers: '',
};
